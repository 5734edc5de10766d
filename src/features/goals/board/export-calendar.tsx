import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { siteOf } from '@/domain/schools/site';
import type { EventWords } from '@/domain/season/calendar-file';
import type { SeasonEvent } from '@/domain/season/events';
import { isSitting } from '@/domain/season/when';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { saveTextFile } from '@/platform/files';
import { showNotice } from '@/store/notice';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useDateWords } from '../use-date-words';

export function ExportCalendar({ events }: { events: readonly SeasonEvent[] }): ReactElement {
  const t = useT();
  const words = useDateWords();
  const identify = useSchoolIdentity();

  const wordsOf = (event: SeasonEvent): EventWords => {
    const { target } = event;
    const identity = identify(target);
    const site = siteOf(target, identity);
    const knownSite =
      Boolean(target.examSiteName || target.address) || (site.pin !== null && !site.pinIsCampus);
    return {
      summary: `${joined([identity.name, target.department], ' ')} · ${words.name(event)}`,
      description: joined(
        [
          t('goals.calendar.inKorea', { when: words.when(event) }),
          target.applicantNumber && t('goals.school.applicantNumber', { number: target.applicantNumber }),
          target.guidelineUrl ?? identity.school?.guidelineUrl,
        ],
        '\n',
      ),
      // The campus is not given as the place, since the hall may be elsewhere.
      location: isSitting(event) && knownSite ? joined([site.name, target.address], ', ') : null,
    };
  };

  const exportFile = async (): Promise<void> => {
    if (events.length === 0) return showNotice(t('goals.calendar.nothing'));
    try {
      const { calendarFile } = await import('./calendar-writer');
      const text = calendarFile(t('goals.calendar.name'), events, wordsOf, Date.now());
      const outcome = await saveTextFile({
        name: 'transfer-season.ics',
        mimeType: 'text/calendar',
        write: (append) => append(text),
      });
      if (outcome === 'saved' || outcome === 'downloading') showNotice(t(`goals.calendar.${outcome}`));
    } catch (error) {
      console.warn('The calendar file could not be exported', error);
      showNotice(t('goals.calendar.failed'), 'refusal');
    }
  };

  return (
    <Column gap="xs">
      <Button icon={CalendarPlus} label={t('goals.calendar.export')} onPress={() => void exportFile()} />
      <Text centred variant="caption" tone="muted">
        {t('goals.calendar.hint')}
      </Text>
    </Column>
  );
}
