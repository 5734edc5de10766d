import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { rowById } from '@/domain/data/table';
import { type Cell, CELLS_PER_HOUR, type Span } from '@/domain/time/cells';
import { GRID_ROWS, type Stroke, strokesOf } from '@/domain/time/strokes';
import type { Studied } from '@/domain/time/totals';
import { useData } from '@/store/use-data';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';

function placeOf({ row, column, cells }: Stroke): ViewStyle {
  return {
    top: `${(100 * row) / GRID_ROWS}%`,
    height: `${100 / GRID_ROWS}%`,
    left: `${(100 * column) / CELLS_PER_HOUR}%`,
    width: `${(100 * cells) / CELLS_PER_HOUR}%`,
  };
}

interface MarkProps {
  span: Span;
  gridStart: Cell;
  colour: string;
  /** Written on the widest stroke, so that the colour never speaks alone. */
  name?: string;
  /** An outline, for cells that are not saved yet. */
  pending?: boolean;
}

/** A span as strokes of highlighter, one for each row. The ruling shows through, so cells can be counted. */
export function Mark({ span, gridStart, colour, name, pending }: MarkProps): ReactElement {
  const styles = useStyles();
  const shade = useLegible()(colour);
  const strokes = strokesOf(span, gridStart);
  const named = strokes.find(({ cells }) => strokes.every((other) => other.cells <= cells));
  return (
    <>
      {strokes.map((stroke) => (
        <View
          key={stroke.row}
          aria-hidden
          testID={pending ? 'pending-stroke' : 'stroke'}
          style={[styles.stroke, placeOf(stroke)]}
        >
          <View style={[styles.ink, pending ? styles.faint : styles.tint, { backgroundColor: shade }]} />
          {pending && <View style={[styles.ink, styles.outline, { borderColor: shade }]} />}
          {name !== undefined && stroke === named && (
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          )}
        </View>
      ))}
    </>
  );
}

export const StudiedMarks = memo(function StudiedMarks({
  studied,
  gridStart,
}: {
  studied: readonly Studied[];
  gridStart: Cell;
}) {
  const subjects = useData((data) => data.subjects);
  return studied.map((part) => {
    const subject = rowById(subjects, part.session.subjectId);
    return (
      subject && (
        <Mark
          key={part.session.id}
          span={part}
          gridStart={gridStart}
          colour={subject.colour}
          name={subject.name}
        />
      )
    );
  });
});

const useStyles = themedStyles(() => ({
  stroke: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  ink: { position: 'absolute', top: 1.5, right: 1, bottom: 1.5, left: 1, borderRadius: radius.cell },
  tint: { opacity: 0.55 },
  faint: { opacity: 0.14 },
  outline: { borderWidth: 1.5, borderStyle: 'dashed' },
  name: { fontSize: 11, lineHeight: 15, paddingHorizontal: 6 },
}));
