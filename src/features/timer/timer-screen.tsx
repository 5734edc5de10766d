import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';

import { addDays, type Day, isDay } from '@/domain/day';
import { minutesIn } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useAppNavigation, useParams } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useToday } from '@/store/use-clock';
import { IconButton } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { start } from './actions';
import { ClockFace } from './clock-face';
import { GoalMeter } from './goal-meter';
import { DayGrid } from './grid/day-grid';
import { PaintSheet } from './grid/paint-sheet';
import { PeriodStepper } from './period-stepper';
import { SessionList } from './session-list';
import { TimerControls } from './timer-controls';
import { TimerSubject } from './timer-subject';
import { useStop } from './use-stop';
import { useStudied } from './use-studied';

export default function TimerScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const today = useToday();
  // The day can come from a link, so it may be anything.
  const asked = useParams<'timer'>()?.day;
  const day = asked !== undefined && isDay(asked) ? asked : today;
  const minutes = minutesIn(useStudied(day));
  const [painting, setPainting] = useState<{ day: Day; row?: number } | null>(null);
  const [stop, question] = useStop();

  const show = (shown: Day): void => navigation.setParams({ day: shown === today ? undefined : shown });

  const sessions = <SessionList day={day} />;
  const page = (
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
      <DayGrid day={day} onOpen={setPainting} />
      <GoalMeter minutes={minutes} />
    </Card>
  );

  return (
    <Screen
      title={t('timer.title')}
      actions={
        <IconButton
          label={t('timer.views.title')}
          icon={ChartColumn}
          onPress={() => navigation.navigate('studyTime')}
        />
      }
      aside={wide ? page : sessions}
      footer={
        <TimerControls
          onStart={() => {
            start();
            if (day !== today) show(today);
          }}
          onStop={() => stop()}
          onPaint={() => setPainting({ day })}
        />
      }
    >
      <Column gap={wide ? 'xl' : 'sm'}>
        <ClockFace />
        <TimerSubject onSwitch={stop} />
        {wide ? sessions : page}
      </Column>
      {painting && <PaintSheet {...painting} onClose={() => setPainting(null)} />}
      {question}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  page: { paddingHorizontal: space.md, paddingTop: 0, paddingBottom: space.md },
}));
