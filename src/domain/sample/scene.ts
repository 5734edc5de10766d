import { randomLcg, randomNormal } from 'd3-random';

import { idFrom } from '../data/id';
import { addDays, type Day } from '../day';
import { type Instant, MINUTE_MS, toInstant } from '../instant';
import type { Language } from '../settings/schema';

export interface PlannerSize {
  readonly days: number;
  /** Over the days before today. Today has its own. */
  readonly tasks: number;
  readonly tasksToday: number;
  readonly sessions: number;
  readonly mistakes: number;
  /** At least the template's own items are made. */
  readonly nodes: number;
  readonly exams: number;
  readonly targets: number;
}

export interface SceneOptions {
  readonly today: Day;
  readonly language: Language;
  readonly seed: number;
  readonly size: PlannerSize;
}

/** The setting of a made-up planner, and its seeded dice. */
export interface Scene extends SceneOptions {
  newId(): string;
  chance(probability: number): boolean;
  whole(min: number, max: number): number;
  noise(spread: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** Favours the first items, as real habits favour a few. */
  favour<Item>(items: readonly Item[]): Item;
  /** The day that lies this share of the way from the first day to yesterday. */
  dayAt(share: number): Day;
}

export function instantAt(day: Day, minutes: number): Instant {
  return toInstant(Date.parse(`${day}T00:00:00`) + minutes * MINUTE_MS);
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

export function setScene(options: SceneOptions): Scene {
  const random = randomLcg(options.seed);
  const normal = randomNormal.source(random)();
  const at = <Item>(items: readonly Item[], share: number): Item =>
    items[Math.floor(share * items.length)] as Item;
  const days = times(options.size.days, (index) => addDays(options.today, index - options.size.days));
  return {
    ...options,
    newId: () => idFrom(times(2, () => Math.floor(random() * 2 ** 32))),
    chance: (probability) => random() < probability,
    whole: (min, max) => min + Math.floor(random() * (max - min + 1)),
    noise: (spread) => normal() * spread,
    pick: (items) => at(items, random()),
    favour: (items) => at(items, random() ** 2),
    dayAt: (share) => at(days, share),
  };
}
