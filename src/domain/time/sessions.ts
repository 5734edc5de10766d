import { type Change, inSequence, putRows, removeRows, saveRows } from '../data/change';
import type { Table } from '../data/table';
import { type Cell, cellsOf, endOf, type Span, spansOf, startOfCell } from './cells';
import { cutInto } from './normalise';
import type { StudySession } from './schema';
import { sessionsTouching } from './totals';

export type SessionDetails = Pick<StudySession, 'subjectId'> & Partial<Pick<StudySession, 'note' | 'nodeId'>>;

/** Those of the cells that hold no subject yet. The cells of a session being edited count as free. */
export function freeCells(table: Table<StudySession>, cells: readonly Cell[], editedId?: string): Cell[] {
  return spansOf(cells).flatMap((span) => {
    const others = sessionsTouching(table, span).filter(({ session }) => session.id !== editedId);
    const taken = new Set(others.flatMap(cellsOf));
    return cellsOf(span).filter((cell) => !taken.has(cell));
  });
}

/** One session for each stretch of the cells that is still free: a filled cell keeps its subject. */
export function addSessions(cells: readonly Cell[], details: SessionDetails, offset?: string): Change {
  return (data, { newId }) =>
    saveRows(
      data,
      'studySessions',
      spansOf(freeCells(data.studySessions, cells)).map(({ first, blocks }) => ({
        ...details,
        id: newId(),
        start: startOfCell(first, offset),
        blocks,
      })),
    );
}

export function deleteSession(id: string): Change {
  return (data) => removeRows(data, 'studySessions', [id]);
}

/** Fills the free cells of a span. They join their like, so that painting cell by cell makes one session. */
export function paintCells(span: Span, subjectId: string): Change {
  return (data, context) => {
    const cells = freeCells(data.studySessions, cellsOf(span));
    if (cells.length === 0) return data;
    const alike = sessionsTouching(data.studySessions, {
      first: span.first - 1,
      blocks: span.blocks + 2,
    }).filter(({ session }) => session.subjectId === subjectId && !session.note && session.nodeId === null);
    return inSequence(
      ...alike.map(({ session }) => deleteSession(session.id)),
      addSessions([...cells, ...alike.flatMap(cellsOf)], { subjectId }),
    )(data, context);
  };
}

/** Empties a span. What is left of a session on either side keeps its note and topic. */
export function eraseCells(span: Span): Change {
  return (data, context) =>
    inSequence(
      ...sessionsTouching(data.studySessions, span).map((studied): Change => {
        const left = cellsOf(studied).filter((cell) => cell < span.first || cell >= endOf(span));
        if (left.length === 0) return deleteSession(studied.session.id);
        return (next) =>
          putRows(next, 'studySessions', cutInto(studied.session, spansOf(left), context.newId));
      }),
    )(data, context);
}
