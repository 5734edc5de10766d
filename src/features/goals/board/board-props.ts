import type { Fit } from '@/domain/fit/fit';
import type { SeasonEvent } from '@/domain/season/events';
import type { TargetSchool } from '@/domain/targets/schema';

export interface BoardProps {
  targets: readonly TargetSchool[];
  events: readonly SeasonEvent[];
  /** By the target's id. */
  fits: ReadonlyMap<string, Fit>;
  now: number;
}
