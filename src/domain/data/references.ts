import { Problem } from '../problem';
import { type Data, type Link, LINKS, type TableName, tableOf } from './data';
import { type Identified, rowById } from './table';

type Linked = string | null | Readonly<Record<string, unknown>>;

function linkedValue(row: Identified, link: Link): Linked {
  return Reflect.get(row, link.field) as Linked;
}

export function pointsAtAny(row: Identified, link: Link, test: (id: string) => boolean): boolean {
  const value = linkedValue(row, link);
  if (value === null) return false;
  return typeof value === 'string' ? test(value) : Object.keys(value).some(test);
}

export function withoutLinkTo(row: Identified, link: Link, ids: ReadonlySet<string>): Identified {
  const value = linkedValue(row, link);
  const kept =
    value === null || typeof value === 'string'
      ? null
      : Object.fromEntries(Object.entries(value).filter(([id]) => !ids.has(id)));
  return { ...row, [link.field]: kept };
}

export function danglingReference(data: Data, name: TableName, row: Identified): Problem | null {
  const broken = LINKS.find(
    (link) => link.from === name && pointsAtAny(row, link, (id) => !rowById(tableOf(data, link.to), id)),
  );
  return broken ? new Problem('missingReference', broken.field) : null;
}
