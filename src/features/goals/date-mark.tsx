import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Dated, isDeadline, isSitting } from '@/domain/season/when';
import { useColours } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';

const ALONE = 14;
// Positioned, as every View is, so that on the web it is drawn over an earlier sibling.
const STYLE = { flexShrink: 0, position: 'relative' } as const;

export interface Mark {
  readonly kind: Dated['kind'];
  /** Null greys it out. */
  readonly colour: string | null;
  readonly x: number;
  readonly y: number;
  /** Stretches it over a range of days. */
  readonly toX?: number;
}

/** The shape tells the kind: a block for a deadline, a diamond for a sitting, a ring for a result. */
function outlineOf({ kind, x, y, toX = x }: Mark): string {
  if (isDeadline({ kind })) return `M${x - 4} ${y - 4}H${toX + 4}v8H${x - 4}Z`;
  if (isSitting({ kind })) return `M${x} ${y - 5}H${toX}l5 5l-5 5H${x}l-5 -5Z`;
  return `M${x} ${y - 4}H${toX}a4 4 0 0 1 0 8H${x}a4 4 0 0 1 0 -8Z`;
}

interface Props {
  marks: readonly Mark[];
  width: number;
  height: number;
  /** Drawn under the marks. */
  children?: ReactNode;
}

/** Marks that look alike share one path, so that a season costs a few nodes and not one a date. */
export function DateMarks({ marks, width, height, children }: Props): ReactElement {
  const { outline, surface } = useColours();
  const legible = useLegible();

  const paths = (filled: boolean): ReactElement[] => {
    const byColour = new Map<string | null, string>();
    for (const mark of marks) {
      if ((isDeadline(mark) || isSitting(mark)) !== filled) continue;
      byColour.set(mark.colour, (byColour.get(mark.colour) ?? '') + outlineOf(mark));
    }
    return [...byColour].map(([colour, d]) => {
      const ink = colour === null ? outline : legible(colour);
      return (
        <Path
          key={String(colour)}
          d={d}
          fill={filled ? ink : surface}
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
          opacity={colour === null ? 0.6 : 1}
        />
      );
    });
  };

  return (
    <Svg aria-hidden width={width} height={height} style={STYLE}>
      {children}
      {paths(false)}
      {paths(true)}
    </Svg>
  );
}

export const DateMark = memo(function DateMark(mark: Pick<Mark, 'kind' | 'colour'>): ReactElement {
  return <DateMarks width={ALONE} height={ALONE} marks={[{ ...mark, x: ALONE / 2, y: ALONE / 2 }]} />;
});
