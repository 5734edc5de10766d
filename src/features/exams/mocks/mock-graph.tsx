import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import type { ExamRecord } from '@/domain/exams/schema';
import { clearestPeriod, type Measure, measured, type Period, PERIODS } from '@/domain/exams/trend';
import type { Fit } from '@/domain/fit/fit';
import { allSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { ChipGroup, type Option } from '@/ui/chips';
import { EmptyState } from '@/ui/empty-state';
import { Card } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

import { MockTrend } from './mock-trend';

export function MockGraph({
  mocks,
  fits,
}: {
  mocks: readonly ExamRecord[];
  fits: readonly Fit[];
}): ReactElement {
  const t = useT();

  const subjects = useData(allSubjects);
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenMeasure, setMeasure] = useState('total');
  const period = useMemo(() => chosenPeriod ?? clearestPeriod(mocks), [chosenPeriod, mocks]);

  const measures = useMemo(() => {
    const all: (Option<string> & { measure: Measure })[] = [
      { value: 'total', label: t('exams.mocks.total'), measure: 'total' },
      ...subjects.map(({ id, name, colour }) => ({
        value: `subject:${id}`,
        label: name,
        colour,
        measure: { subjectId: id },
      })),
      { value: 'percentile', label: t('exams.form.percentile'), measure: 'percentile' },
    ];
    return all.filter(({ measure }) => mocks.some((mock) => measured(mock, measure) !== null));
  }, [mocks, subjects, t]);
  const shown = measures.find(({ value }) => value === chosenMeasure) ?? measures[0];

  const drawnMeasure = useDeferredValue(shown?.measure);
  const drawnPeriod = useDeferredValue(period);

  if (!shown)
    return <EmptyState icon={ChartLine} title={t('exams.mocks.none')} hint={t('exams.mocks.noneHint')} />;
  return (
    <Card gap="sm">
      {measures.length > 1 && (
        <ChipGroup
          oneLine
          label={t('exams.mocks.measure')}
          options={measures}
          value={shown.value}
          onChange={setMeasure}
        />
      )}
      <MockTrend mocks={mocks} fits={fits} measure={drawnMeasure ?? shown.measure} period={drawnPeriod} />
      <Segmented
        label={t('exams.mocks.period')}
        options={PERIODS.map((value) => ({ value, label: t(`exams.mocks.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
