import { type Change, editRow, putRows, removeRows, saveRows } from '../data/change';
import { inOrder, nextOrder, renumbered } from '../data/order';
import { allRows, type Table } from '../data/table';
import { isProblem, Problem } from '../problem';
import { labelKey } from '../text';
import { readOptionalDay, readOptionalTime } from './dates';
import type { ChecklistItem } from './schema';

/** Keys of the template's texts, from the application to registration. */
export const CHECKLIST_TEMPLATE = [
  'guideline',
  'seats',
  'requirements',
  'photo',
  'fee',
  'applicantNumber',
  'certificate',
  'transcript',
  'essays',
  'issueDate',
  'site',
  'slip',
  'idCard',
  'pen',
  'result',
  'stage2',
  'tuition',
  'originals',
] as const;

export type TemplateItem = (typeof CHECKLIST_TEMPLATE)[number];
export const THINGS_TO_BRING: readonly TemplateItem[] = ['slip', 'idCard', 'pen'];

export function checklistOf(items: Table<ChecklistItem>, targetId: string): ChecklistItem[] {
  return inOrder(allRows(items).filter(({ targetSchoolId }) => targetSchoolId === targetId));
}

type NewItem = Pick<ChecklistItem, 'text'> & Partial<Pick<ChecklistItem, 'bring'>>;

export function addItems(targetSchoolId: string, items: readonly NewItem[]): Change {
  return (data, { newId }) => {
    const first = nextOrder(checklistOf(data.checklistItems, targetSchoolId));
    return saveRows(
      data,
      'checklistItems',
      items.map((item, index) => ({ ...item, id: newId(), targetSchoolId, order: first + index })),
    );
  };
}

/** Adds the template's items that the checklist lacks. One typed in by hand stays, and is marked if it is to bring. */
export function addTemplate(
  targetId: string,
  keys: readonly TemplateItem[],
  textOf: (key: TemplateItem) => string,
): Change {
  return (data, context) => {
    const present = new Map(
      checklistOf(data.checklistItems, targetId).map((item) => [labelKey(item.text), item]),
    );
    const wanted = keys.map((key) => ({ text: textOf(key), bring: THINGS_TO_BRING.includes(key) }));
    const marked = wanted.flatMap(({ text, bring }) => {
      const item = present.get(labelKey(text));
      return item && bring ? [{ ...item, bring }] : [];
    });
    const missing = wanted.filter(({ text }) => !present.has(labelKey(text)));
    return addItems(targetId, missing)(putRows(data, 'checklistItems', marked), context);
  };
}

export type TypedItem = Pick<ChecklistItem, 'text' | 'bring'> & Record<'dueDate' | 'dueTime', string>;

export function editItem(id: string, typed: TypedItem): Change {
  return (data) => {
    const dueDate = readOptionalDay(typed.dueDate, 'dueDate');
    if (isProblem(dueDate)) return dueDate;
    const dueTime = readOptionalTime(typed.dueTime, 'dueTime');
    if (isProblem(dueTime)) return dueTime;
    if (dueTime !== null && dueDate === null) return new Problem('required', 'dueDate');
    return editRow(data, 'checklistItems', id, { ...typed, dueDate, dueTime });
  };
}

export function setItemDone(id: string, done: boolean): Change {
  return (data) => editRow(data, 'checklistItems', id, { done });
}

export function reorderItems(items: readonly ChecklistItem[]): Change {
  return (data) => putRows(data, 'checklistItems', renumbered(items));
}

export function removeItem(id: string): Change {
  return (data) => removeRows(data, 'checklistItems', [id]);
}
