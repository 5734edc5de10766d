import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { type Day, type Month, monthOf } from '@/domain/day';
import {
  partsOf,
  type Period,
  periodAround,
  type PeriodUnit,
  stepPeriod,
  summarise,
} from '@/domain/time/periods';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Screen } from '@/parts/screen';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, RuledList } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

import { GoalRow } from './goal-row';
import { PeriodStepper } from './period-stepper';
import { HeatMap } from './views/heat-map';
import { HoursChart } from './views/hours-chart';
import { PeriodFigures } from './views/period-figures';
import { periodName } from './views/period-name';
import { SubjectTotals } from './views/subject-totals';

const UNITS: readonly PeriodUnit[] = ['week', 'month'];

interface View {
  unit: PeriodUnit;
  /** Any day of the period shown. Without one, it follows today. */
  day?: Day;
  /** The bar that was tapped. */
  selected?: Period;
}

export default function StudyTimeScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  const [view, setView] = useState<View>({ unit: 'week' });
  const { unit, day = today, selected } = view;
  const period = periodAround(day, unit);
  // On a phone the calendar lies below the screen's edge, so the chart is drawn first.
  const calendarMonth = useDeferredValue<Month | null>(monthOf(day), null);
  const summary = summarise(
    useData((data) => data.studySessions),
    period,
    useSetting('dayStartHour'),
    useSetting('dailyGoalMinutes'),
  );

  return (
    <Screen
      title={t('timer.views.title')}
      aside={
        <>
          {calendarMonth && <HeatMap month={calendarMonth} />}
          <RuledList>
            <GoalRow />
          </RuledList>
        </>
      }
    >
      <Column gap="xs">
        <Segmented
          label={t('timer.views.period')}
          options={UNITS.map((value) => ({ value, label: t(`timer.views.${value}`) }))}
          value={unit}
          onChange={(next) => setView({ unit: next, day: view.day })}
        />
        <PeriodStepper
          title={unit === 'week' ? periodName(period, formats) : formats.month(monthOf(day))}
          previousLabel={t(`timer.views.previous.${unit}`)}
          nextLabel={t(`timer.views.next.${unit}`)}
          onStep={(count) => setView({ unit, day: stepPeriod(day, unit, count) })}
        />
        {summary.minutes === 0 ? (
          <EmptyState icon={ChartColumn} title={t('timer.views.empty')} hint={t('timer.views.emptyHint')} />
        ) : (
          <Column gap="lg">
            <PeriodFigures summary={summary} />
            <Card gap="none">
              <Text variant="label" tone="muted">
                {t(`timer.views.chart.${unit}`)}
              </Text>
              <HoursChart
                parts={partsOf(period, unit)}
                unit={unit}
                selected={selected}
                onSelect={(part) => setView({ ...view, selected: part })}
              />
            </Card>
          </Column>
        )}
      </Column>
      {summary.minutes > 0 && <SubjectTotals period={selected ?? period} />}
    </Screen>
  );
}
