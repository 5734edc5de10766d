import CircleStop from 'lucide-react-native/icons/circle-stop';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { isRunning, pauseTimer, resumeTimer, timerOf } from '@/domain/time/timer';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import { start } from './actions';
import { usePaintSheet } from './grid/use-paint-sheet';
import { useShownDay } from './use-shown-day';
import { useStop } from './use-stop';

/** The same two buttons throughout, so that keyboard focus stays put as Start turns into Pause. */
export function TimerControls(): ReactElement {
  const t = useT();
  const timer = useData(timerOf);
  const [day, show] = useShownDay();
  const [stop, question] = useStop();
  const [paint, paintSheet] = usePaintSheet();
  const startToday = (): void => {
    start();
    show();
  };
  const running = isRunning(timer);
  const main = running
    ? { label: t('timer.pause'), icon: Pause, onPress: () => commitOrTell(pauseTimer) }
    : { label: t('timer.resume'), icon: Play, onPress: () => commitOrTell(resumeTimer) };

  return (
    <Row wrap>
      {timer ? (
        <Button icon={CircleStop} label={t('timer.stop')} onPress={() => stop()} />
      ) : (
        <Button icon={Highlighter} label={t('timer.grid.paintCells')} onPress={() => paint({ day })} />
      )}
      <Button
        grow
        kind="primary"
        {...(timer ? main : { label: t('timer.start'), icon: Play, onPress: startToday })}
      />
      {paintSheet}
      {question}
    </Row>
  );
}
