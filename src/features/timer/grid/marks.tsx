import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { rowById } from '@/domain/data/table';
import { type Cell, CELLS_PER_HOUR, type Span } from '@/domain/time/cells';
import { GRID_ROWS, type Stroke, strokesOf } from '@/domain/time/strokes';
import type { Studied } from '@/domain/time/totals';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';
import { translucent } from '@/ui/theme/translucent';

function placeOf({ row, column, cells }: Stroke): ViewStyle {
  return {
    top: `${(100 * row) / GRID_ROWS}%`,
    bottom: `${(100 * (GRID_ROWS - row - 1)) / GRID_ROWS}%`,
    left: `${(100 * column) / CELLS_PER_HOUR}%`,
    right: `${(100 * (CELLS_PER_HOUR - column - cells)) / CELLS_PER_HOUR}%`,
  };
}

interface MarkProps extends Span {
  gridStart: Cell;
  colour: string;
  /** Written on the widest stroke, so that the colour never speaks alone. */
  name?: string;
  /** An outline, for cells that are not saved yet. */
  pending?: boolean;
}

/** A span as strokes of highlighter, one for each row. The ruling shows through, so cells can be counted. */
export const Mark = memo(function Mark({ gridStart, colour, name, pending, ...span }: MarkProps) {
  const styles = useStyles();
  const shade = useLegible()(colour);
  const ink = { backgroundColor: translucent(shade, pending ? 0.14 : 0.55), borderColor: shade };
  const strokes = strokesOf(span, gridStart);
  const named = strokes.find(({ cells }) => strokes.every((other) => other.cells <= cells));
  return strokes.map((stroke, index) => (
    <View
      key={index}
      aria-hidden
      testID={pending ? 'pending-stroke' : 'stroke'}
      style={[styles.stroke, pending && styles.outline, ink, placeOf(stroke)]}
    >
      {name !== undefined && stroke === named && (
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
    </View>
  ));
});

export function StudiedMarks({
  studied,
  gridStart,
}: {
  studied: readonly Studied[];
  gridStart: Cell;
}): (ReactElement | undefined)[] {
  const subjects = useData((data) => data.subjects);
  // Keyed by cell, since painting beside a session gives it a new id.
  return studied.map(({ session, first, blocks }) => {
    const subject = rowById(subjects, session.subjectId);
    return (
      subject && (
        <Mark
          key={first - gridStart}
          first={first}
          blocks={blocks}
          gridStart={gridStart}
          colour={subject.colour}
          name={subject.name}
        />
      )
    );
  });
}

const useStyles = themedStyles(() => ({
  stroke: {
    position: 'absolute',
    justifyContent: 'center',
    marginVertical: 1.5,
    marginHorizontal: 1,
    borderRadius: radius.cell,
    pointerEvents: 'none',
  },
  outline: { borderWidth: 1.5, borderStyle: 'dashed' },
  name: { flexShrink: 0, fontSize: 11, lineHeight: 14, paddingHorizontal: 5 },
}));
