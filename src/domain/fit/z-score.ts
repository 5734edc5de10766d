import { exact } from '../numbers';

export type ScoreLabel = 'safe' | 'target' | 'reach';
export type LineLabel = 'above' | 'near' | 'below';
export type FitLabel = ScoreLabel | LineLabel;

/** Three bands, lowest first, that part at ± the threshold. */
export interface Scale<Label extends FitLabel = FitLabel> {
  readonly symbol: string;
  readonly threshold: number;
  readonly labels: readonly [Label, Label, Label];
  labelOf(value: number): Label;
}

/** Among a school's admitted students. */
export const SCORE_SCALE: Scale<ScoreLabel> = {
  symbol: 'z',
  threshold: 0.5,
  labels: ['reach', 'target', 'safe'],
  labelOf: (z) => (z >= 0.5 ? 'safe' : z >= -0.5 ? 'target' : 'reach'),
};

/** Among all who sat the mock. */
export const LINE_SCALE: Scale<LineLabel> = {
  symbol: 'Δz',
  threshold: 0.25,
  labels: ['below', 'near', 'above'],
  labelOf: (gap) => (gap > 0.25 ? 'above' : gap >= -0.25 ? 'near' : 'below'),
};

/** Two decimals with one trailing zero dropped, never rounded into another band. */
export function zDigits(value: number, scale: Scale = SCORE_SCALE): string {
  let hundredths = Math.sign(value) * Math.round(exact(Math.abs(value) * 100));
  if (scale.labelOf(hundredths / 100) !== scale.labelOf(value))
    hundredths += Math.sign(value * 100 - hundredths);
  return `${hundredths < 0 ? '−' : ''}${(Math.abs(hundredths) / 100).toFixed(2).replace(/0$/, '')}`;
}

/** `z = 1.0`, or `Δz = −0.03`. */
export function zText(value: number, scale: Scale = SCORE_SCALE): string {
  return `${scale.symbol} = ${zDigits(value, scale)}`;
}
