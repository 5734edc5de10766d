import { compareText } from '../data/order';
import { LIMITS } from '../limits';
import { fitsLength } from '../text';
import { cellOf, endOf, offsetOf, type Span, splitAtMidnight, startOfCell } from './cells';
import type { StudySession } from './schema';

/** A session laid over other cells. The first span keeps its id, and every span its subject, topic and note. */
export function cutInto(session: StudySession, spans: readonly Span[], newId: () => string): StudySession[] {
  const own = cellOf(session.start);
  return spans.map(({ first, blocks }, index) => ({
    ...session,
    id: index === 0 ? session.id : newId(),
    start: first === own ? session.start : startOfCell(first, offsetOf(session.start)),
    blocks,
  }));
}

function withNoteOf(session: StudySession, covered: StudySession): StudySession {
  const note = [...new Set([session.note, covered.note])].filter(Boolean).join('\n');
  return covered.note && fitsLength(note, LIMITS.note) ? { ...session, note } : session;
}

/**
 * Brings imported sessions to the stored form: none crosses midnight, and a cell that two cover goes to
 * the earlier. A session that is left with no cell hands its note to the one that covers it.
 */
export function normaliseSessions(sessions: readonly StudySession[]): StudySession[] {
  const ids = new Set(sessions.map(({ id }) => id));
  const unusedId = (wanted: string): string => {
    let id = wanted;
    while (ids.has(id)) id += '+';
    ids.add(id);
    return id;
  };

  // The text of an instant begins with its wall clock, which is what places it on the grid.
  const inTimeOrder = [...sessions].sort((a, b) => compareText(a.start.slice(0, -6), b.start.slice(0, -6)));
  const kept = new Map<StudySession, StudySession[]>();
  let latest: StudySession[] = [];
  let filledUntil = -Infinity;
  for (const session of inTimeOrder) {
    const own = { first: cellOf(session.start), blocks: session.blocks };
    const first = Math.max(own.first, filledUntil);
    if (first < endOf(own)) {
      latest = cutInto(session, splitAtMidnight({ first, blocks: endOf(own) - first }), () =>
        unusedId(session.id),
      );
      kept.set(session, latest);
      filledUntil = endOf(own);
    } else if (latest[0]) latest[0] = withNoteOf(latest[0], session);
  }
  return sessions.flatMap((session) => kept.get(session) ?? []);
}
