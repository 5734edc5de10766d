import { type ReactElement, useRef } from 'react';
import { Pressable } from 'react-native';

import type { Day } from '@/domain/day';
import { BLOCK_MINUTES } from '@/domain/time/schema';
import { GRID_ROWS } from '@/domain/time/strokes';
import { minutesIn, type Studied } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { View } from '@/platform/view';
import { useIsWide } from '@/ui/theme';

import { EarnedMarks } from './earned-marks';
import { StudiedMarks } from './marks';
import { MinuteScale, Paper } from './paper';
import { useGrid } from './use-grid';
import { usePaintSheet } from './use-paint-sheet';

// On a phone the whole day fits under the clock.
const ROW_HEIGHT = { narrow: 18, wide: 24 };
const PRESSED = { opacity: 0.6 };

/** The whole day at a glance. Its cells are too small for a thumb, so a tap opens them enlarged, at that row. */
export function DayGrid({ day, studied }: { day: Day; studied: readonly Studied[] }): ReactElement {
  const t = useT();
  const { gridStart, ...hours } = useGrid(day);
  const [paint, paintSheet] = usePaintSheet();
  const rowHeight = useIsWide() ? ROW_HEIGHT.wide : ROW_HEIGHT.narrow;
  const height = useRef(GRID_ROWS * rowHeight);
  const touchedRow = useRef<number>(undefined);

  return (
    <View>
      <MinuteScale />
      <Pressable
        role="button"
        style={({ pressed }) => pressed && PRESSED}
        aria-label={t('timer.grid.summary', { filled: minutesIn(studied) / BLOCK_MINUTES })}
        accessibilityHint={t('timer.grid.openHint')}
        // Most touches here begin a scroll, which should not flash the grid.
        unstable_pressDelay={120}
        onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
        onPressIn={({ nativeEvent: { locationY } }) => {
          // A press by keyboard has no location.
          touchedRow.current =
            locationY > 0 ? Math.floor((GRID_ROWS * locationY) / height.current) : undefined;
        }}
        onPress={() => paint({ day, row: touchedRow.current })}
      >
        <View style={{ pointerEvents: 'none' }}>
          <Paper {...hours} rowHeight={rowHeight}>
            <StudiedMarks studied={studied} gridStart={gridStart} />
            <EarnedMarks gridStart={gridStart} />
          </Paper>
        </View>
      </Pressable>
      {paintSheet}
    </View>
  );
}
