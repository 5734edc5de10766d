import { groups } from 'd3-array';

import { type Change, inSequence } from '@/domain/data/change';
import { joined } from '@/domain/joined';
import { settingsOf } from '@/domain/settings/settings';
import { type Cell, dayOfCell, isAhead } from '@/domain/time/cells';
import { BLOCK_MINUTES, type Timer } from '@/domain/time/schema';
import { freeCells } from '@/domain/time/sessions';
import {
  chooseSubject,
  earnedBlocks,
  earnedCells,
  onCurrentSubject,
  startTimer,
  stopTimer,
  timerOf,
} from '@/domain/time/timer';
import { i18n, useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { now } from '@/platform/clock';
import { commitOrTell } from '@/store/commit';
import { plannerStore } from '@/store/planner';

/** Runs a change on the picked subject. A student who has none yet gets one, "Study". */
function onSubject(subjectId: string | null, change: (subjectId: string) => Change): Change {
  return subjectId === null ? onCurrentSubject(i18n.t('timer.defaultSubject'), change) : change(subjectId);
}

/** Records time by hand. Its subject is offered first next time, unless the timer has one. */
export function recordOn(subjectId: string | null, change: (subjectId: string) => Change): Change {
  return onSubject(subjectId, (id) =>
    inSequence(change(id), (data, context) => (timerOf(data) ? data : chooseSubject(id)(data, context))),
  );
}

export function start(): void {
  commitOrTell(onSubject(null, startTimer));
}

/** Says what filling some cells saves and on which days, and how many of them other sessions keep. */
export function useFillNotice(): (cells: readonly Cell[], editedId?: string) => string {
  const t = useT();
  const formats = useFormats();
  const durationOf = ({ length }: readonly Cell[]): string => formats.duration(length * BLOCK_MINUTES);
  return (cells, editedId) => {
    const { data } = plannerStore.getState();
    const free = freeCells(data.studySessions, cells, editedId);
    const count = free.length;
    const days = groups(free, (cell) => dayOfCell(cell, settingsOf(data).dayStartHour));
    const last = free.at(-1);
    return joined(
      [
        count > 0 && t('timer.saved', { count, duration: durationOf(free) }),
        days.length > 1 &&
          days.map(([day, own]) => `${formats.shortDay(day)} ${durationOf(own)}`).join(' · '),
        last !== undefined && isAhead(last, now()) && t('timer.ahead'),
        count < cells.length && t('timer.alreadyFilled', { count: cells.length - count }),
      ],
      '. ',
    );
  };
}

/** Saves a timer's whole blocks, and starts afresh if a next subject is given. */
export function useStopAndSave(): (timer: Timer, nextSubjectId?: string) => void {
  const t = useT();
  const fillNotice = useFillNotice();
  return (timer, nextSubjectId) => {
    const cells = earnedCells(timer, earnedBlocks(timer, Date.now()));
    const restart = nextSubjectId === undefined ? [] : [startTimer(nextSubjectId)];
    commitOrTell(
      inSequence(stopTimer(cells), ...restart),
      cells.length === 0 ? t('timer.tooShort') : fillNotice(cells),
    );
  };
}
