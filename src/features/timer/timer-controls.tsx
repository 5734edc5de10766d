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

interface Props {
  onStart: () => void;
  onStop: () => void;
  onPaint: () => void;
}

/** The same two buttons throughout, so that keyboard focus stays put as Start turns into Pause. */
export function TimerControls({ onStart, onStop, onPaint }: Props): ReactElement {
  const t = useT();
  const timer = useData(timerOf);
  const running = isRunning(timer);
  const main = running
    ? { label: t('timer.pause'), icon: Pause, onPress: () => commitOrTell(pauseTimer) }
    : { label: t('timer.resume'), icon: Play, onPress: () => commitOrTell(resumeTimer) };

  return (
    <Row wrap>
      {timer ? (
        <Button icon={CircleStop} label={t('timer.stop')} onPress={onStop} />
      ) : (
        <Button icon={Highlighter} label={t('timer.grid.paintCells')} onPress={onPaint} />
      )}
      <Button
        grow
        kind="primary"
        {...(timer ? main : { label: t('timer.start'), icon: Play, onPress: onStart })}
      />
    </Row>
  );
}
