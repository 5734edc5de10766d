import { type Change, editRow, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { inOrder, nextOrder } from '../data/order';
import { allRows, perObject, type Table } from '../data/table';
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

export function addSubject(id: string, name: string, colour?: string): Change {
  return (data) => {
    if (subjectNamed(data, name)) return new Problem('duplicateSubject', 'name');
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
    const namesake = fields.name === undefined ? undefined : subjectNamed(data, fields.name);
    return namesake && namesake.id !== id
      ? new Problem('duplicateSubject', 'name')
      : editRow(data, 'subjects', id, fields);
  };
}
