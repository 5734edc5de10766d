import { type ReactElement, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { rowById } from '@/domain/data/table';
import { type Cell, CELLS_PER_HOUR, endOf, type Span, timesOf } from '@/domain/time/cells';
import { CELLS_PER_DAY } from '@/domain/time/schema';
import { minutesIn, type Studied } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { onKeys } from '@/ui/keys';
import { useColours } from '@/ui/theme';

import { Mark } from './marks';
import { usePaintGesture } from './use-paint-gesture';

// Tells a browser that only vertical drags scroll. React Native's types lack the property.
const SCROLLS_VERTICALLY = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' } as ViewStyle;

interface Props {
  gridStart: Cell;
  studied: readonly Studied[];
  firstRow: number;
  toolName: string;
  colour: string;
  onSpan: (span: Span) => void;
  onPainting: (painting: boolean) => void;
  onCursorRow: (row: number) => void;
}

/** Lies over the cells and takes the finger. To a keyboard or screen reader it is one slider with 144 stops. */
export function PaintSurface({
  gridStart,
  studied,
  firstRow,
  toolName,
  colour,
  onSpan,
  onPainting,
  onCursorRow,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { ink } = useColours();
  const [dragged, gesture] = usePaintGesture(gridStart, onSpan, onPainting);
  const [index, setIndex] = useState(firstRow * CELLS_PER_HOUR);
  const [cursorShown, setCursorShown] = useState(false);
  const cursor = { first: gridStart + index, blocks: 1 };
  const under = studied.find((part) => part.first <= cursor.first && cursor.first < endOf(part));
  const subject = useData((data) => rowById(data.subjects, under?.session.subjectId ?? null));

  const moveBy = (cells: number) => (): void => {
    const next = index + cells;
    setCursorShown(true);
    if (next < 0 || next >= CELLS_PER_DAY) return;
    setIndex(next);
    onCursorRow(Math.floor(next / CELLS_PER_HOUR));
  };
  const actions = {
    increment: moveBy(1),
    decrement: moveBy(-1),
    nextHour: moveBy(CELLS_PER_HOUR),
    previousHour: moveBy(-CELLS_PER_HOUR),
    activate: (): void => onSpan(cursor),
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('timer.grid.cells')}
      aria-valuemin={1}
      aria-valuemax={CELLS_PER_DAY}
      aria-valuenow={index + 1}
      aria-valuetext={`${timesOf(cursor).join('–')}, ${subject?.name ?? t('timer.grid.emptyCell')}`}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'activate', label: toolName },
        { name: 'nextHour', label: t('timer.grid.nextHour') },
        { name: 'previousHour', label: t('timer.grid.previousHour') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName as keyof typeof actions]()}
      {...onKeys({
        ArrowRight: actions.increment,
        ArrowLeft: actions.decrement,
        ArrowDown: actions.nextHour,
        ArrowUp: actions.previousHour,
        ' ': actions.activate,
        Enter: actions.activate,
      })}
      onKeyUp={moveBy(0)}
      onBlur={() => setCursorShown(false)}
      {...gesture}
      style={[StyleSheet.absoluteFill, SCROLLS_VERTICALLY]}
    >
      {dragged && (
        <Mark
          pending
          {...dragged}
          gridStart={gridStart}
          colour={colour}
          name={formats.duration(minutesIn([dragged]))}
        />
      )}
      {cursorShown && <Mark pending {...cursor} gridStart={gridStart} colour={ink} />}
    </View>
  );
}
