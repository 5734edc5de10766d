import type { ReactElement } from 'react';

import { type Cell, spansOf } from '@/domain/time/cells';
import { freeCells } from '@/domain/time/sessions';
import { currentSubject, earnedCells, timerOf } from '@/domain/time/timer';
import { useData } from '@/store/use-data';

import { useEarnedBlocks } from '../use-ticking';
import { Mark } from './marks';

/** The cells that Stop would fill. */
export function EarnedMarks({ gridStart }: { gridStart: Cell }): ReactElement[] | null {
  const timer = useData(timerOf);
  const subject = useData(currentSubject);
  const sessions = useData((data) => data.studySessions);
  const blocks = useEarnedBlocks();
  if (!timer || !subject) return null;
  return spansOf(freeCells(sessions, earnedCells(timer, blocks))).map((span) => (
    <Mark key={span.first} pending {...span} gridStart={gridStart} colour={subject.colour} />
  ));
}
