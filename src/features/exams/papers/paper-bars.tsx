import { range, sort } from 'd3-array';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactElement } from 'react';

import { type Attempts, lastSat } from '@/domain/exams/papers';
import { percentOf, totalOf } from '@/domain/exams/records';

import type { Reference } from '@/domain/fit/references';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useYardsticks } from '@/store/use-fits';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { type Bar, BarChart } from '@/ui/charts/bar-chart';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { usePaged } from '@/ui/use-paged';

import { SchoolName } from '../school-name';

interface SchoolProps {
  schoolKey: string;
  papers: Attempts;
  references: readonly Reference[];
}

function SchoolBars({ schoolKey, papers, references }: SchoolProps): ReactElement {
  const t = useT();
  const { number } = useFormats();
  const { name, colour } = useSchoolIdentity()(schoolKey);
  const percent = (value: number): string => `${number(value, 1)}%`;

  const bars = range(Math.min(...papers.keys()), Math.max(...papers.keys()) + 1).map((year): Bar => {
    const [value = null, ...marks] = (papers.get(year) ?? []).map((paper) => percentOf(totalOf(paper)));
    const reference = references.find((other) => other.year === year);
    const level = reference ? percentOf({ score: reference.meanScore, max: reference.maxScore }) : null;
    const description = joined([
      value !== null && t('exams.papers.first', { year, percent: percent(value) }),
      marks.length > 0 && t('exams.papers.repeats', { percents: marks.map(percent).join(', ') }),
      level !== null && t('exams.papers.mean', { percent: percent(level) }),
    ]);
    return { tick: String(year), value, marks, level, description };
  });
  const legend = joined([
    t('exams.papers.legend.bar'),
    bars.some(({ marks }) => marks.length > 0) && t('exams.papers.legend.ring'),
    bars.some(({ value, level }) => value !== null && level !== null) && t('exams.papers.legend.dash'),
  ]);

  return (
    <Card gap="sm">
      <Row>
        <SchoolName name={name} colour={colour} />
      </Row>
      <Text variant="caption" tone="muted">
        {legend}
      </Text>
      <BarChart label={t('exams.papers.chart', { name })} bars={bars} colour={colour} />
    </Card>
  );
}

/** A bar graph for each school, the one last worked on first. */
export const PaperBars = memo(function PaperBars({
  schools,
}: {
  schools: ReadonlyMap<string, Attempts>;
}): ReactElement {
  const t = useT();
  const yardsticks = useYardsticks();
  const [shown, toggle] = usePaged(
    sort(schools, ([, papers]) => -lastSat(papers)),
    2,
  );

  if (schools.size === 0)
    return <EmptyState icon={ChartColumn} title={t('exams.papers.none')} hint={t('exams.papers.noneHint')} />;
  return (
    <Column gap="sm">
      {shown.map(([key, papers]) => (
        <SchoolBars
          key={key}
          schoolKey={key}
          papers={papers}
          references={
            yardsticks.find(({ schoolKey, references }) => schoolKey === key && references.length > 0)
              ?.references ?? []
          }
        />
      ))}
      {toggle}
    </Column>
  );
});
