import { type Change, editRow, putRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { inOrder, nextOrder, renumbered } from '../data/order';
import { allRows, perObject, rowById, type Table } from '../data/table';
import { nextColour } from '../palette';
import { Problem } from '../problem';
import { labelKey } from '../text';
import type { Subject } from './schema';

const sorted = perObject((table: Table<Subject>) => inOrder(allRows(table)));
const active = perObject((table: Table<Subject>) => sorted(table).filter((subject) => !subject.archived));

export function allSubjects(data: Data): readonly Subject[] {
  return sorted(data.subjects);
}

export function activeSubjects(data: Data): readonly Subject[] {
  return active(data.subjects);
}

export function subjectNamed(data: Data, name: string): Subject | undefined {
  return allSubjects(data).find((subject) => labelKey(subject.name) === labelKey(name));
}

function duplicateOf({ archived }: Subject): Problem {
  return new Problem(archived ? 'subjectArchived' : 'duplicateSubject', 'name');
}

export function addSubject(id: string, name: string, colour?: string): Change {
  return (data) => {
    const namesake = subjectNamed(data, name);
    if (namesake) return duplicateOf(namesake);
    const others = allSubjects(data);
    return saveRows(data, 'subjects', [
      {
        id,
        name,
        colour: colour ?? nextColour(others.map((other) => other.colour)),
        order: nextOrder(others),
      },
    ]);
  };
}

export function editSubject(id: string, fields: Partial<Omit<Subject, 'id'>>): Change {
  return (data) => {
    // A backup may hold two subjects of one name, and either can still be recoloured.
    const { name } = fields;
    const renames = name !== undefined && name !== rowById(data.subjects, id)?.name;
    const namesake = renames ? subjectNamed(data, name) : undefined;
    return namesake && namesake.id !== id ? duplicateOf(namesake) : editRow(data, 'subjects', id, fields);
  };
}

/** Takes the subjects in use, in their new order. Archived ones follow them. */
export function reorderSubjects(subjects: readonly Subject[]): Change {
  return (data) => {
    const archived = allSubjects(data).filter((subject) => subject.archived);
    return putRows(data, 'subjects', renumbered([...subjects, ...archived]));
  };
}
