import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import { descendantsOf } from '../progress/tree';
import { searchMatcher } from '../search';
import type { Period } from './period';
import type { Mistake } from './schema';

/** A null lets every mistake through. */
export interface Filter {
  readonly subjectId: string | null;
  readonly reasonId: string | null;
  readonly nodeId: string | null;
  /** Leaves out the types under the node, as its bar does in the graph by type. */
  readonly nodeAlone: boolean;
  readonly resolved: boolean | null;
  readonly period: Period;
}

export const NO_FILTER: Filter = {
  subjectId: null,
  reasonId: null,
  nodeId: null,
  nodeAlone: false,
  resolved: null,
  period: Infinity,
};

type Names = Pick<Data, 'mistakeReasons' | 'progressNodes'>;
type Test = (mistake: Mistake) => boolean;

/** Everything but the period, which picks the months that are read at all. */
export function filterTest(nodes: Data['progressNodes'], filter: Filter): Test {
  const { subjectId, reasonId, resolved } = filter;
  const node = rowById(nodes, filter.nodeId);
  const under = node && !filter.nodeAlone ? descendantsOf(nodes, node) : [];
  const nodeIds = node && new Set<string | null>([node, ...under].map(({ id }) => id));
  return (mistake) =>
    (subjectId === null || mistake.subjectId === subjectId) &&
    (reasonId === null || mistake.reasonId === reasonId) &&
    (resolved === null || mistake.resolved === resolved) &&
    (!nodeIds || nodeIds.has(mistake.nodeId));
}

// Each reason and type is matched once, not once for each of its mistakes.
function wordTest({ mistakeReasons, progressNodes }: Names, word: string): Test {
  const matches = searchMatcher(word);
  const reasonIds = new Set(allRows(mistakeReasons).flatMap(({ id, label }) => (matches(label) ? [id] : [])));
  const nodeIds = new Set<string | null>(
    allRows(progressNodes).flatMap(({ id, title }) => (matches(title) ? [id] : [])),
  );
  return ({ source, note, reasonId, nodeId }) =>
    matches(source) ||
    matches(note) ||
    (reasonIds.size > 0 && reasonIds.has(reasonId)) ||
    (nodeIds.size > 0 && nodeIds.has(nodeId));
}

/** Each word must be somewhere in the source, the note, the reason or the type, in any order. */
export function searchTest(names: Names, query: string): Test {
  const tests = (query.match(/\S+/g) ?? []).map((word) => wordTest(names, word));
  return (mistake) => tests.every((test) => test(mistake));
}

/** A subject, reason or type can be deleted while the list is filtered by it. */
export function withoutDeleted(data: Names & Pick<Data, 'subjects'>, filter: Filter): Filter {
  return {
    ...filter,
    subjectId: rowById(data.subjects, filter.subjectId)?.id ?? null,
    reasonId: rowById(data.mistakeReasons, filter.reasonId)?.id ?? null,
    nodeId: rowById(data.progressNodes, filter.nodeId)?.id ?? null,
  };
}

/** A reason or type that was chosen under one subject would empty the list under another. */
export function withSubject(filter: Filter, subjectId: string | null): Filter {
  return subjectId === filter.subjectId ? filter : { ...filter, subjectId, reasonId: null, nodeId: null };
}

export function isNarrowed({ subjectId, reasonId, nodeId, resolved, period }: Filter): boolean {
  return period !== Infinity || [subjectId, reasonId, nodeId, resolved].some((choice) => choice !== null);
}
