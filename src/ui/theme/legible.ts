import { lch } from 'd3-color';
import { use } from 'react';

import { SchemeContext } from '.';
import type { Scheme } from './tokens';

// CIE lightness fixes luminance, so these bounds give at least 3:1 against a card in any hue.
const LIGHTNESS = { light: { min: 0, max: 60 }, dark: { min: 58, max: 100 } };

function legibleIn(scheme: Scheme): (colour: string) => string {
  const { min, max } = LIGHTNESS[scheme];
  return (colour) => {
    const shade = lch(colour);
    if (shade.l >= min && shade.l <= max) return colour;
    return shade.copy({ l: Math.min(max, Math.max(min, shade.l)) }).formatHex();
  };
}

const LEGIBLE = { light: legibleIn('light'), dark: legibleIn('dark') };

/** Adjusts a subject's or school's colour until a mark drawn in it shows. Not enough for text. */
export function useLegible(): (colour: string) => string {
  return LEGIBLE[use(SchemeContext)];
}
