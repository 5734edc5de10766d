/** Colours offered for subjects and custom schools, in the order that they are handed out. */
export const PALETTE = {
  blue: '#3D7BF0',
  coral: '#F0654F',
  green: '#1FA06B',
  violet: '#8E63E8',
  orange: '#DD7F0B',
  teal: '#149BB0',
  pink: '#E2569E',
  olive: '#7F9A1B',
  brown: '#A2704C',
  slate: '#6C7C96',
} as const;

/** The first of the least used colours. */
export function nextColour(taken: readonly string[]): string {
  const uses = (colour: string): number => taken.filter((other) => other === colour).length;
  return Object.values(PALETTE).reduce((best, colour) => (uses(colour) < uses(best) ? colour : best));
}
