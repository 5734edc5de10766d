import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';

import { currentSchedule, pastSchedule } from '@/domain/schools/catalogue';
import { koreaDay } from '@/domain/season/when';
import { copySchedule, datesOfSchedule, uncopiedDates } from '@/domain/targets/dates';
import type { TargetDate, TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Disclosure } from '@/ui/disclosure';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useDateWords } from '../use-date-words';

function DateLines({ dates }: { dates: readonly TargetDate[] }): ReactElement {
  const words = useDateWords();
  return (
    <Column gap="sm">
      {dates.map((date) => (
        <Row key={date.id} wrap spread gap="none">
          <Text variant="label" tone="muted">
            {words.name(date)}{' '}
          </Text>
          <Text variant="caption" tone="muted">
            {words.when(date)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** This cycle's dates to copy in, and the last cycle's to look at. Neither is a deadline until it is copied. */
export function CatalogueDates({ target, now }: { target: TargetSchool; now: number }): ReactElement | null {
  const t = useT();
  const { school } = useTargetIdentity(target);
  if (!school) return null;
  const current = currentSchedule(school, koreaDay(now));
  const past = pastSchedule(school, koreaDay(now));
  const uncopied = current ? uncopiedDates(target.dates, current) : [];

  return (
    <>
      {current && uncopied.length > 0 && (
        <Card>
          <Text variant="label">
            {t('goals.dates.available', { count: uncopied.length, year: current.year })}
          </Text>
          <DateLines dates={uncopied} />
          <Button
            icon={CopyPlus}
            label={t('goals.dates.copy')}
            onPress={() => commitOrTell(copySchedule(target.id, current), t('goals.dates.copied'))}
          />
        </Card>
      )}
      {past && (
        <Disclosure
          label={t('goals.dates.lastCycle', { year: past.year })}
          startOpen={target.dates.length === 0 && !current}
        >
          <Card>
            <Text variant="caption" tone="caution">
              {t('goals.dates.lastCycleHint')}
            </Text>
            <DateLines dates={datesOfSchedule(past)} />
          </Card>
        </Disclosure>
      )}
    </>
  );
}
