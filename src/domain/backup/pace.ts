/** A long job awaits this between batches, with the share of it that is done. */
export type Pace = (share: number) => Promise<void> | void;

export const UNPACED: Pace = () => undefined;

/** The pace of a step that takes up the given stretch of a longer job. */
export function during(pace: Pace, from: number, to: number): Pace {
  return (share) => pace(from + share * (to - from));
}
