import { type Change, type Draft, editRow, inSequence, removeRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import { toInstant } from '../instant';
import { nextColour } from '../palette';
import { Problem } from '../problem';
import { schoolKey } from '../schools/identity';
import type { School } from '../schools/school';
import { allTargets } from './list';

export type TargetFields = Partial<Omit<Draft<'targetSchools'>, 'id' | 'schoolId' | 'createdAt'>>;

function addTarget(id: string, schoolId: string | null, fields: TargetFields): Change {
  return (data, { now }) => {
    const others = allTargets(data);
    const themeColor = fields.themeColor ?? nextColour(others.map((other) => other.themeColor));
    // The list is in order of creation, so a clock that was set back must not put a new target first.
    const latest = Date.parse(others.at(-1)?.createdAt ?? '');
    const createdAt = latest >= Date.parse(now) ? toInstant(latest + 1) : now;
    return saveRows(data, 'targetSchools', [{ ...fields, id, schoolId, themeColor, createdAt }]);
  };
}

/** A school can be added again, for another department. */
export function addCatalogueTarget(id: string, school: School, fields: TargetFields = {}): Change {
  return addTarget(id, school.id, { themeColor: school.themeColor, ...fields });
}

/** With `papersOf`, it gives its name to the school that those past papers hold. */
export function addCustomTarget(
  id: string,
  name: string,
  fields: TargetFields = {},
  papersOf: string | null = null,
): Change {
  return addTarget(id, papersOf, { ...fields, customName: name });
}

/** Schools that only past papers name, as an import can leave them. They show as their bare ids. */
export function unnamedSchools(data: Data, catalogue: readonly School[]): string[] {
  const named = new Set([...catalogue.map(({ id }) => id), ...allTargets(data).map(schoolKey)]);
  const papers = allRows(data.examRecords).filter(({ kind }) => kind === 'past');
  return [
    ...new Set(papers.flatMap(({ schoolId }) => (schoolId === null || named.has(schoolId) ? [] : schoolId))),
  ];
}

export function editTarget(id: string, fields: TargetFields): Change {
  return (data) =>
    fields.customName === null && rowById(data.targetSchools, id)?.schoolId === null
      ? new Problem('required', 'customName')
      : editRow(data, 'targetSchools', id, fields);
}

/** The past papers that only this target names. A catalogue school's papers outlive its targets. */
export function papersLostWith(data: Data, targetId: string): string[] {
  if (rowById(data.targetSchools, targetId)?.schoolId !== null) return [];
  return allRows(data.examRecords)
    .filter(({ kind, schoolId }) => kind === 'past' && schoolId === targetId)
    .map(({ id }) => id);
}

export function removeTarget(id: string): Change {
  return inSequence(
    (data) => removeRows(data, 'examRecords', papersLostWith(data, id)),
    // A custom school's own line is kept under the target's id.
    (data) =>
      removeRows(data, 'percentileLines', rowById(data.targetSchools, id)?.schoolId === null ? [id] : []),
    (data) => removeRows(data, 'targetSchools', [id]),
  );
}
