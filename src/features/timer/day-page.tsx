import type { ReactElement } from 'react';

import { addDays } from '@/domain/day';
import { minutesIn } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Card, Column, Row } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { space, themedStyles } from '@/ui/theme';

import { GoalMeter } from './goal-meter';
import { DayGrid } from './grid/day-grid';
import { PeriodStepper } from './period-stepper';
import { useShownDay } from './use-shown-day';
import { useStudied } from './use-studied';

/** One page of the planner: its date, total, grid and goal. */
export function DayPage(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const [day, show] = useShownDay();
  const studied = useStudied(day);
  const minutes = minutesIn(studied);
  return (
    <Card gap="xs" style={styles.page}>
      <Row wrap spread>
        <PeriodStepper
          title={formats.day(day)}
          previousLabel={t('timer.previousDay')}
          nextLabel={t('timer.nextDay')}
          onStep={(count) => show(addDays(day, count))}
        />
        <Column>
          <Highlight variant="heading">{formats.duration(minutes)}</Highlight>
        </Column>
      </Row>
      <DayGrid day={day} studied={studied} />
      <GoalMeter minutes={minutes} />
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  page: { paddingHorizontal: space.md, paddingTop: 0, paddingBottom: space.md },
}));
