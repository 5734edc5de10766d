import { type ReactElement, type ReactNode, useState } from 'react';

import { addDays, type Day, monthOf } from '@/domain/day';
import type { ExamRecord } from '@/domain/exams/schema';
import { type Measure, type Period, trendPage } from '@/domain/exams/trend';
import { useT } from '@/i18n';
import { type Formats, useFormats } from '@/i18n/formats';
import { LineChart } from '@/ui/charts/line-chart';
import { Chip } from '@/ui/chips';
import { Disclosure } from '@/ui/disclosure';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { Pager } from '../pager';
import { type SchoolGuide, useGuides } from './use-guides';

function namesOf(start: Day, period: Period, formats: Formats): { label: string; tick: string } {
  if (period === 'month')
    return { label: formats.month(monthOf(start)), tick: formats.shortMonth(monthOf(start)) };
  const tick = formats.shortDay(start);
  return {
    tick,
    label: period === 'day' ? formats.fullDay(start) : `${tick} – ${formats.shortDay(addDays(start, 6))}`,
  };
}

function GuideChips({
  guides,
  format,
  onToggle,
}: {
  guides: readonly SchoolGuide[];
  format: (value: number) => string;
  onToggle: (guide: SchoolGuide) => void;
}): ReactElement {
  return (
    <Row wrap gap="none" style={{ columnGap: 6 }}>
      {guides.map((guide) => (
        <Chip
          key={guide.id}
          role="checkbox"
          label={`${guide.label} ${format(guide.value)}`}
          colour={guide.colour}
          selected={guide.drawn}
          onPress={() => onToggle(guide)}
        />
      ))}
    </Row>
  );
}

interface Props {
  mocks: readonly ExamRecord[];
  colour: string | undefined;
  measure: Measure;
  period: Period;
  /** Controls to stand under the graph. */
  children: ReactNode;
}

/** One measure over one length of period, a page at a time. */
export function MockTrend({ mocks, colour, measure, period, children }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [paging, setPaging] = useState({ measure, period, untils: [] as readonly Day[] });
  // Another measure or period starts again from its latest page.
  const pagesBack = paging.measure === measure && paging.period === period ? paging.untils : [];
  const setPagesBack = (untils: readonly Day[]): void => setPaging({ measure, period, untils });
  const until = pagesBack.at(-1);
  const { points, earlier } = trendPage(mocks, measure, period, until);
  const [guides, toggle] = useGuides(measure, points.at(-1)?.value ?? 0);

  const scale = measure === 'percentile' ? 'percentile' : 'percent';
  const format = (value: number): string => `${formats.number(value, 1)}${scale === 'percent' ? '%' : ''}`;
  const monthWithYear = (day: Day): string =>
    t('exams.mocks.monthWithYear', { month: formats.shortMonth(monthOf(day)), year: day.slice(2, 4) });
  const drawn = guides.filter((guide) => guide.drawn);
  const months = new Set(
    [points[0], points.at(-1)].flatMap((point) => (point ? monthWithYear(point.start) : [])),
  );
  // Past a year, a month's name alone would stand on the axis twice.
  const ticksNeedYears = period === 'month' && points.length > 12;

  return (
    <Column gap="xs">
      <LineChart
        label={t(`exams.mocks.axis.${scale}`)}
        colour={colour}
        format={format}
        guides={drawn}
        points={points.map(({ start, value, count }) => ({
          ...namesOf(start, period, formats),
          ...(ticksNeedYears && { tick: monthWithYear(start) }),
          value,
          detail: count > 1 ? t('exams.mocks.meanOf', { total: count }) : undefined,
        }))}
      />
      <Row spread>
        <Text variant="caption" tone="muted">
          {`${t(`exams.mocks.unit.${scale}`)}\n${[...months].join(' – ')}`}
        </Text>
        {(earlier !== null || until !== undefined) && (
          <Pager
            onEarlier={earlier === null ? null : () => setPagesBack([...pagesBack, earlier])}
            onLater={until === undefined ? null : () => setPagesBack(pagesBack.slice(0, -1))}
          />
        )}
      </Row>
      {children}
      {guides.length > 0 && (
        <Disclosure label={t(`exams.mocks.guides.${scale}`, { drawn: drawn.length, total: guides.length })}>
          <GuideChips guides={guides} format={format} onToggle={toggle} />
        </Disclosure>
      )}
    </Column>
  );
}
