import { compareText } from '../data/order';
import type { Table } from '../data/table';
import type { Instant } from '../instant';
import { type Nodes, topicOf } from '../progress/tree';
import { isWithin, monthsWithin, type Span } from './period';
import type { Mistake } from './schema';

export interface Tally {
  readonly id: string;
  count: number;
  latest: Instant;
}

/** Counts by key. Whatever has no key is left out. */
export class Tallies {
  private readonly byId = new Map<string, Tally>();

  add(id: string | null | undefined, latest: Instant, count = 1): void {
    if (id === null || id === undefined) return;
    const tally = this.byId.get(id);
    if (!tally) this.byId.set(id, { id, count, latest });
    else {
      tally.count += count;
      if (latest > tally.latest) tally.latest = latest;
    }
  }

  countOf(id: string): number {
    return this.byId.get(id)?.count ?? 0;
  }

  /** The most frequent first; a tie goes to the most recent mistake. */
  ranked(): Tally[] {
    return [...this.byId.values()].sort(
      (a, b) => b.count - a.count || compareText(b.latest, a.latest) || compareText(a.id, b.id),
    );
  }
}

export interface Summary {
  readonly total: number;
  readonly reasons: Tallies;
  readonly types: Tallies;
}

/** Resolved mistakes count too. With no subject, all subjects do. */
export function summarise(table: Table<Mistake>, span: Span, subjectId: string | null): Summary {
  const summary = { total: 0, reasons: new Tallies(), types: new Tallies() };
  for (const month of monthsWithin(table, span)) {
    month.forEach((mistake) => {
      if ((subjectId !== null && mistake.subjectId !== subjectId) || !isWithin(mistake.createdAt, span))
        return;
      summary.total++;
      summary.reasons.add(mistake.reasonId, mistake.createdAt);
      summary.types.add(mistake.nodeId, mistake.createdAt);
    });
  }
  return summary;
}

/** Adds each type's mistakes to its part, which is the topic that it lies under. */
export function byPart(types: Tallies, nodes: Nodes): Tallies {
  const parts = new Tallies();
  for (const { id, latest, count } of types.ranked()) parts.add(topicOf(nodes, id)?.id, latest, count);
  return parts;
}
