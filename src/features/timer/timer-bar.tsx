import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { currentSubject, isRunning, pauseTimer, resumeTimer, timerOf } from '@/domain/time/timer';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { KeepAwake } from '@/platform/keep-awake';
import { commitOrTell } from '@/store/commit';
import { useData, useSetting } from '@/store/use-data';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE, space, themedStyles, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { Clock } from './clock';
import { useStop } from './use-stop';

/** On every tab while the timer is on. It stays mounted under pushed screens, so it also holds the screen awake. */
export function TimerBar(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const atWindowEdge = useIsWide();
  const timer = useData(timerOf);
  const subject = useData(currentSubject);
  const keepAwake = useSetting('keepAwake');
  const [stop, question] = useStop();
  if (!timer || !subject) return null;
  const running = isRunning(timer);

  return (
    <Row
      role="region"
      aria-label={t('timer.title')}
      gap="none"
      style={[styles.bar, running && styles.running, atWindowEdge && { paddingBottom: bottom }]}
    >
      <Touchable
        accessibilityHint={t('timer.openTimer')}
        onPress={() => navigation.navigate('timer')}
        style={styles.open}
      >
        <Swatch colour={subject.colour} />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {running ? subject.name : `${t('timer.paused')} · ${subject.name}`}
        </Text>
        <Clock timer={timer} variant="heading" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.clock} />
      </Touchable>
      <IconButton
        label={t(running ? 'timer.pause' : 'timer.resume')}
        icon={running ? Pause : Play}
        onPress={() => commitOrTell(running ? pauseTimer : resumeTimer)}
      />
      <IconButton label={t('timer.stop')} icon={CircleStop} onPress={() => stop()} />
      {running && keepAwake && <KeepAwake />}
      {question}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  running: { backgroundColor: colours.accentSoft },
  open: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  clock: { marginLeft: 'auto', flexShrink: 0 },
}));
