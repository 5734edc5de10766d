import { type ReactElement, useMemo } from 'react';

import type { SeasonEvent } from '@/domain/season/events';
import { timelineOf } from '@/domain/season/timeline';
import { koreaDay } from '@/domain/season/when';
import type { TargetSchool } from '@/domain/targets/schema';

import { ExportCalendar } from './export-calendar';
import { SeasonTimeline } from './season-timeline';
import { SeasonTotals } from './season-totals';

export interface BoardProps {
  targets: readonly TargetSchool[];
  events: readonly SeasonEvent[];
  now: number;
}

export function SeasonOverview({ targets, events, now }: BoardProps): ReactElement {
  const today = koreaDay(now);
  const timeline = useMemo(() => timelineOf(targets, events, today), [targets, events, today]);
  return (
    <>
      {timeline && <SeasonTimeline timeline={timeline} now={now} />}
      <SeasonTotals targets={targets} />
      <ExportCalendar events={events} />
    </>
  );
}
