import { type ReactElement, useMemo } from 'react';

import { timelineOf } from '@/domain/season/timeline';
import { koreaDay } from '@/domain/season/when';

import type { BoardProps } from './board-props';
import { ExportCalendar } from './export-calendar';
import { SeasonTimeline } from './season-timeline';
import { SeasonTotals } from './season-totals';

export function SeasonOverview({ targets, events, fits, now }: BoardProps): ReactElement {
  const today = koreaDay(now);
  const timeline = useMemo(() => timelineOf(targets, events, today), [targets, events, today]);
  return (
    <>
      {timeline && <SeasonTimeline timeline={timeline} now={now} />}
      <SeasonTotals targets={targets} fits={fits} />
      {(events.length > 0 || targets.some(({ dates }) => dates.length > 0)) && (
        <ExportCalendar events={events} />
      )}
    </>
  );
}
