import { rgb } from 'd3-color';

/** For a ground that lets the page show through, where `opacity` would fade the text on it too. */
export function translucent(colour: string, opacity: number): string {
  return rgb(colour).copy({ opacity }).formatRgb();
}
