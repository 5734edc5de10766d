import type * as native from './text-scale';

const USUAL_FONT_PX = 16;

/** The browser's font size setting, which sizes in pixels would ignore. */
export const TEXT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX,
);

export const useTextScale: typeof native.useTextScale = () => TEXT_SCALE;
