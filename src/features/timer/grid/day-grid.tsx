import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import type { Day } from '@/domain/day';
import { type Cell, spansOf } from '@/domain/time/cells';
import { BLOCK_MINUTES } from '@/domain/time/schema';
import { freeCells } from '@/domain/time/sessions';
import { GRID_ROWS } from '@/domain/time/strokes';
import { currentSubject, earnedBlocks, earnedCells, isRunning, timerOf } from '@/domain/time/timer';
import { minutesIn } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Touchable } from '@/ui/touchable';

import { useStudied } from '../use-studied';
import { useTicking } from '../use-ticking';
import { Mark, StudiedMarks } from './marks';
import { MinuteScale, Paper } from './paper';
import { useGrid } from './use-grid';

const ROW_HEIGHT = 18;

/** The cells that Stop would fill. */
function EarnedMarks({ gridStart }: { gridStart: Cell }): ReactElement[] | null {
  const timer = useData(timerOf);
  const subject = useData(currentSubject);
  const sessions = useData((data) => data.studySessions);
  const blocks = useTicking(isRunning(timer), (nowMs) => (timer ? earnedBlocks(timer, nowMs) : 0));
  if (!timer || !subject) return null;
  return spansOf(freeCells(sessions, earnedCells(timer, blocks))).map((span) => (
    <Mark key={span.first} pending span={span} gridStart={gridStart} colour={subject.colour} />
  ));
}

/** The whole day at a glance. Its cells are too small for a thumb, so a tap opens them enlarged, at that row. */
export function DayGrid({ day, onOpen }: { day: Day; onOpen: (row?: number) => void }): ReactElement {
  const t = useT();
  const { gridStart, ...hours } = useGrid(day);
  const studied = useStudied(day);
  const height = useRef(GRID_ROWS * ROW_HEIGHT);
  const touchedRow = useRef<number>(undefined);

  return (
    <View>
      <MinuteScale />
      <Touchable
        aria-label={t('timer.grid.summary', { filled: minutesIn(studied) / BLOCK_MINUTES })}
        accessibilityHint={t('timer.grid.openHint')}
        onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
        onPressIn={({ nativeEvent: { locationY } }) => {
          // A press by keyboard has no location.
          touchedRow.current =
            locationY > 0 ? Math.floor((GRID_ROWS * locationY) / height.current) : undefined;
        }}
        onPress={() => onOpen(touchedRow.current)}
      >
        <View style={{ pointerEvents: 'none' }}>
          <Paper {...hours} rowHeight={ROW_HEIGHT}>
            <StudiedMarks studied={studied} gridStart={gridStart} />
            <EarnedMarks gridStart={gridStart} />
          </Paper>
        </View>
      </Touchable>
    </View>
  );
}
