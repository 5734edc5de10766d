import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement, useMemo, useState } from 'react';

import type { ExamRecord } from '@/domain/exams/schema';
import { clearestPeriod, type Measure, measured, type Period, PERIODS } from '@/domain/exams/trend';
import { allSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { ChipGroup, type Option } from '@/ui/chips';
import { EmptyState } from '@/ui/empty-state';
import { Card } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

import { MockTrend } from './mock-trend';

type MeasureOption = Option<string> & { measure: Measure };

const PeriodSwitch = memo(function PeriodSwitch(props: {
  value: Period;
  onChange: (period: Period) => void;
}) {
  const t = useT();
  const options = PERIODS.map((value) => ({ value, label: t(`exams.mocks.periods.${value}`) }));
  return <Segmented label={t('exams.mocks.period')} options={options} {...props} />;
});

const MeasureChips = memo(ChipGroup<string>);

/** The total, each subject and the percentile, where any mock has one. The list stays the same as scores are added. */
function useMeasures(mocks: readonly ExamRecord[]): MeasureOption[] {
  const t = useT();
  const subjects = useData(allSubjects);
  const all = useMemo(
    (): MeasureOption[] => [
      { value: 'total', label: t('exams.mocks.total'), measure: 'total' },
      ...subjects.map(({ id, name, colour }) => ({
        value: `subject:${id}`,
        label: name,
        colour,
        measure: { subjectId: id },
      })),
      { value: 'percentile', label: t('exams.form.percentile'), measure: 'percentile' },
    ],
    [subjects, t],
  );
  const inUse = useMemo(
    () => all.map(({ measure }) => Number(mocks.some((mock) => measured(mock, measure) !== null))).join(''),
    [all, mocks],
  );
  return useMemo(() => all.filter((_, index) => inUse[index] === '1'), [all, inUse]);
}

export const MockGraph = memo(function MockGraph({ mocks }: { mocks: readonly ExamRecord[] }): ReactElement {
  const t = useT();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenMeasure, setMeasure] = useState('total');
  const period = useMemo(() => chosenPeriod ?? clearestPeriod(mocks), [chosenPeriod, mocks]);
  const measures = useMeasures(mocks);
  const shown = measures.find(({ value }) => value === chosenMeasure) ?? measures[0];

  if (!shown)
    return <EmptyState icon={ChartLine} title={t('exams.mocks.none')} hint={t('exams.mocks.noneHint')} />;
  return (
    <Card gap="sm">
      {measures.length > 1 && (
        <MeasureChips
          oneLine
          label={t('exams.mocks.measure')}
          options={measures}
          value={shown.value}
          onChange={setMeasure}
        />
      )}
      <MockTrend mocks={mocks} measure={shown.measure} colour={shown.colour} period={period}>
        <PeriodSwitch value={period} onChange={setPeriod} />
      </MockTrend>
    </Card>
  );
});
