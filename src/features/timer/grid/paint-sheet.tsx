import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { rowById } from '@/domain/data/table';
import type { Day } from '@/domain/day';
import { cellsOf, type Span } from '@/domain/time/cells';
import { BLOCK_MINUTES } from '@/domain/time/schema';
import { eraseCells, freeCells, paintCells } from '@/domain/time/sessions';
import { GRID_ROWS } from '@/domain/time/strokes';
import { currentSubject } from '@/domain/time/timer';
import { minutesIn } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { commitOrTell } from '@/store/commit';
import { showNotice } from '@/store/notice';
import { useData } from '@/store/use-data';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE, TOUCH_TARGET, useColours } from '@/ui/theme';

import { recordOn, useFillNotice } from '../actions';
import { useStudied } from '../use-studied';
import { EarnedMarks } from './earned-marks';
import { StudiedMarks } from './marks';
import { PaintSurface } from './paint-surface';
import { type Brush, PaintTools } from './paint-tools';
import { MinuteScale, Paper } from './paper';
import { useGrid } from './use-grid';

const MORNING_HOUR = 10;
const ROWS_ABOVE_CURSOR = 3;

interface Props {
  day: Day;
  /** The row to open at. Without one, it is the present hour, or the morning of another day. */
  row?: number;
  onClose: () => void;
}

export function PaintSheet({ day, row, onClose }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { ink } = useColours();
  const { gridStart, ...hours } = useGrid(day);
  const studied = useStudied(day);
  const fillNotice = useFillNotice();
  const sessions = useData((data) => data.studySessions);
  const [{ tool, subjectId }, setBrush] = useState<Brush>({ tool: 'paint', subjectId: null });
  const subject = useData((data) => rowById(data.subjects, subjectId) ?? currentSubject(data));
  const [painting, setPainting] = useState(false);
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowHeight = useRef<number>(null);
  const isToday = hours.currentRow >= 0 && hours.currentRow < GRID_ROWS;
  const firstRow = row ?? (isToday ? hours.currentRow : MORNING_HOUR - hours.firstHour);

  const showRow = (shown: number): void =>
    scroll.current?.scrollTo({
      y: Math.max(0, shown - ROWS_ABOVE_CURSOR) * (rowHeight.current ?? 0),
      animated: false,
    });
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => {
    const opening = rowHeight.current === null;
    rowHeight.current = nativeEvent.layout.height / GRID_ROWS;
    if (opening) showRow(firstRow);
  };

  const apply = (span: Span): void => {
    const cells = cellsOf(span);
    const filled = cells.length - freeCells(sessions, cells).length;
    if (tool === 'erase')
      commitOrTell(
        eraseCells(span),
        t('timer.erased', { duration: formats.duration(filled * BLOCK_MINUTES) }),
      );
    else if (filled === cells.length) showNotice(fillNotice(cells));
    else
      commitOrTell(
        recordOn(subject?.id ?? null, (id) => paintCells(span, id)),
        fillNotice(cells),
      );
  };

  return (
    <Sheet
      fill
      title={`${formats.day(day)} · ${formats.duration(minutesIn(studied))}`}
      footer={<PaintTools tool={tool} subjectId={subject?.id ?? null} onChange={setBrush} onDone={onClose} />}
      onClose={onClose}
    >
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {t('timer.grid.howTo')}
      </Text>
      <Column gap="none" grow>
        <MinuteScale />
        <ScrollView ref={scroll} scrollEnabled={!painting} showsVerticalScrollIndicator={false}>
          <Column onLayout={measure}>
            <Paper {...hours} rowHeight={TOUCH_TARGET}>
              <StudiedMarks studied={studied} gridStart={gridStart} />
              <EarnedMarks gridStart={gridStart} />
              <PaintSurface
                gridStart={gridStart}
                studied={studied}
                firstRow={firstRow}
                toolName={t(`timer.grid.${tool}`)}
                colour={(tool === 'paint' && subject?.colour) || ink}
                onSpan={apply}
                onPainting={setPainting}
                onCursorRow={showRow}
              />
            </Paper>
          </Column>
        </ScrollView>
      </Column>
    </Sheet>
  );
}
