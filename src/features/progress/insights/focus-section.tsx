import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import {
  type Focus,
  FOCUS_DAYS,
  FOCUS_MIN_HOURS,
  FOCUS_MIN_MISTAKES,
  type FocusArea,
  type FocusLevel,
  focusOf,
} from '@/domain/focus/focus';
import { addTask } from '@/domain/tasks/add-task';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Meter } from '@/ui/charts/meter';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

import { useIsPlanned } from '../use-is-planned';
import { TooLittle } from './too-little';

const LEVELS = ['subjects', 'topics'] as const;
const AREAS_AT_FIRST = 5;

function ShareBar({
  label,
  percent,
  colour,
}: {
  label: string;
  percent: number;
  colour?: string;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Row>
      <Text variant="caption" tone="muted" style={styles.barLabel}>
        {label}
      </Text>
      <Column grow>
        <Meter share={percent / 100} colour={colour} />
      </Column>
      <Text variant="label" style={styles.barValue}>
        {t('progress.percent', { percent })}
      </Text>
    </Row>
  );
}

function AreaRow({
  area: { name, subject, timePercent, mistakePercent },
}: {
  area: FocusArea;
}): ReactElement {
  const t = useT();
  const date = useToday();
  const title = t('progress.focus.taskTitle', { name });
  const planned = useIsPlanned(date, (task) => task.title === title);
  return (
    <Column gap="none">
      <Row wrap spread gap="none">
        <Row style={{ flexShrink: 1 }}>
          <Swatch colour={subject.colour} />
          <Text variant="strong">{name}</Text>
        </Row>
        <Button
          small
          kind="quiet"
          icon={planned ? Check : Plus}
          label={t('progress.focus.task')}
          aria-label={t(planned ? 'progress.focus.planned' : 'progress.focus.makeTask', { name })}
          disabled={planned}
          // Not tied to the node: finishing a review must not tick a whole topic.
          onPress={() => commitOrTell(addTask({ date, title, subArea: name }), t('progress.node.taskMade'))}
        />
      </Row>
      <ShareBar label={t('progress.focus.hours')} percent={timePercent} colour={subject.colour} />
      <ShareBar label={t('progress.focus.mistakes')} percent={mistakePercent} />
    </Column>
  );
}

function Comparison({ focus, level }: { focus: Focus; level: FocusLevel }): ReactElement {
  const t = useT();
  const duration = useFormats().duration(focus.minutes);
  const { neglected } = focus;
  const [areas, more] = usePaged(focus.areas, AREAS_AT_FIRST);
  return (
    <>
      <Text variant="heading">
        {neglected
          ? t('progress.focus.headline', {
              name: neglected.name,
              time: neglected.timePercent,
              mistakes: neglected.mistakePercent,
            })
          : t('progress.focus.balanced')}
      </Text>
      {areas.map((area) => (
        <AreaRow key={area.id} area={area} />
      ))}
      {more}
      <Text variant="caption" tone="muted">
        {t(`progress.focus.${level}Basis`, { duration, count: focus.mistakes })}
      </Text>
    </>
  );
}

export function FocusSection(): ReactElement {
  const t = useT();
  const today = useToday();
  const dayStartHour = useSetting('dayStartHour');
  const subjects = useData((data) => data.subjects);
  const progressNodes = useDeferredValue(useData((data) => data.progressNodes));
  const studySessions = useData((data) => data.studySessions);
  const mistakes = useData((data) => data.mistakes);
  const byLevel = useMemo(() => {
    const data = { subjects, progressNodes, studySessions, mistakes };
    return {
      subjects: focusOf(data, 'subjects', today, dayStartHour),
      topics: focusOf(data, 'topics', today, dayStartHour),
    };
  }, [subjects, progressNodes, studySessions, mistakes, today, dayStartHour]);
  const [chosen, setChosen] = useState<FocusLevel | null>(null);
  const level = chosen ?? (byLevel.subjects && !byLevel.topics ? 'subjects' : 'topics');
  const focus = byLevel[level];

  return (
    <Section title={t('progress.focus.title')} caption={t('progress.focus.period', { days: FOCUS_DAYS })}>
      <Card>
        <Segmented
          label={t('progress.focus.by')}
          options={LEVELS.map((value) => ({ value, label: t(`progress.focus.${value}`) }))}
          value={level}
          onChange={setChosen}
        />
        {focus ? (
          <Comparison focus={focus} level={level} />
        ) : (
          <TooLittle
            title={t('progress.focus.tooLittle')}
            needs={t(`progress.focus.${level}Need`, { hours: FOCUS_MIN_HOURS, count: FOCUS_MIN_MISTAKES })}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(() => ({
  barLabel: { minWidth: 56 },
  barValue: { minWidth: 38, textAlign: 'right' },
}));
