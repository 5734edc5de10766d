import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { type Day, daysBetween, monthOf } from '@/domain/day';
import { forecast, type Pace, trend, weeklyPaceFor } from '@/domain/progress/pace';
import { overallTally, percentOf, weightedLeaves } from '@/domain/progress/roll-up';
import { seasonEvents } from '@/domain/season/events';
import { activeSubjects } from '@/domain/subjects/subjects';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Callout } from '@/ui/callout';
import { LineChart } from '@/ui/charts/line-chart';
import { Card, Column, Rule, Section } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';

import { TooLittle } from './too-little';

function AgainstExam({ pace: { finishOn, left }, today }: { pace: Pace; today: Day }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const exam = seasonEvents(useData(allTargets), []).find(
    ({ kind, date }) => kind === 'exam' && date >= today,
  );
  if (!exam) return <Callout text={t('progress.pace.noExam')} />;

  const day = formats.shortDay(exam.date);
  if (finishOn !== null && finishOn < exam.date) {
    const count = daysBetween(finishOn, exam.date);
    return <Callout status="good" text={t('progress.pace.before', { count, day })} />;
  }
  const perWeek = weeklyPaceFor(left, today, exam.date);
  const needed = perWeek === null ? '' : ` ${t('progress.pace.needed', { perWeek })}`;
  return <Callout status="caution" text={t('progress.pace.after', { day }) + needed} />;
}

function FinishDate({ pace, today }: { pace: Pace; today: Day }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { finishOn, days, left } = pace;
  // Half a year out, a month is as exact as a forecast can be, and it names its year.
  const write = (day: Day): string =>
    daysBetween(today, day) > 180 ? formats.month(monthOf(day)) : formats.shortDay(day);
  return (
    <>
      <Column gap="xs">
        <Highlight variant="title">
          {finishOn === null
            ? t('progress.pace.tooFar')
            : t('progress.pace.finish', { day: write(finishOn) })}
        </Highlight>
        <Text variant="caption" tone="muted">
          {t('progress.pace.basis', { perWeek: formats.number(pace.perWeek, 1), days, left })}
        </Text>
      </Column>
      <AgainstExam pace={pace} today={today} />
    </>
  );
}

export function PaceSection(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  // Beside the tree on a wide window, this must not hold up a tick.
  const nodes = useDeferredValue(useData((data) => data.progressNodes));
  const subjects = useData(activeSubjects);
  const { outlook, points } = useMemo(() => {
    const leaves = weightedLeaves(nodes, subjects);
    return {
      outlook: forecast(leaves, today),
      points: trend(leaves, today, percentOf(overallTally(nodes, subjects))),
    };
  }, [nodes, subjects, today]);

  return (
    <Section title={t('progress.pace.title')}>
      <Card>
        {outlook.kind === 'pace' && <FinishDate pace={outlook} today={today} />}
        {outlook.kind === 'finished' && <Highlight variant="title">{t('progress.pace.finished')}</Highlight>}
        {outlook.kind === 'tooLittle' && (
          <TooLittle
            title={t('progress.pace.tooLittle')}
            needs={
              outlook.tickDaysNeeded > 0
                ? t('progress.pace.needsTicks', { count: outlook.tickDaysNeeded })
                : t('progress.pace.needsWeek')
            }
          />
        )}
        {points.length > 0 && (
          <>
            <Rule />
            <Column gap="none">
              <Text variant="label" tone="muted">
                {t('progress.pace.trend')}
              </Text>
              <LineChart
                label={t('progress.pace.trend')}
                height={150}
                format={(percent) => t('progress.percent', { percent })}
                points={points.map(({ day, percent }) => ({
                  label: formats.fullDay(day),
                  tick: formats.shortDay(day),
                  value: percent,
                }))}
              />
            </Column>
          </>
        )}
      </Card>
    </Section>
  );
}
