import { memo, type ReactElement } from 'react';

import { MINUTE_MS } from '@/domain/instant';
import { BLOCK_MINUTES } from '@/domain/time/schema';
import { currentSubject, elapsedMs, isRunning, timerOf } from '@/domain/time/timer';
import { useT } from '@/i18n';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, useColours } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';

import { Clock } from './clock';
import { useTicking } from './use-ticking';

const Minutes = memo(function Minutes({ filled }: { filled: number }) {
  const styles = useStyles();
  const { ink } = useColours();
  const backgroundColor = useLegible()(useData(currentSubject)?.colour ?? ink);
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: BLOCK_MINUTES }, (_, minute) => (
        <View key={minute} style={[styles.minute, minute < filled && { backgroundColor }]} />
      ))}
    </Row>
  );
});

/** The clock, and how far the present block has come, so that rounding down is no surprise. */
export const ClockFace = memo(function ClockFace(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const timer = useData(timerOf);
  const running = isRunning(timer);
  const elapsed = useTicking(running, (nowMs) =>
    timer ? Math.floor(elapsedMs(timer, nowMs) / MINUTE_MS) : 0,
  );
  const count = Math.floor(elapsed / BLOCK_MINUTES);
  const intoBlock = elapsed % BLOCK_MINUTES;
  const minutes = BLOCK_MINUTES - intoBlock;
  const progress =
    count === 0
      ? t('timer.clock.toFirstBlock', { minutes })
      : t('timer.clock.toNextBlock', { count, minutes });

  return (
    <Column gap="sm" style={styles.face}>
      <Clock timer={timer} variant="figure" maxFontSizeMultiplier={1.2} style={styles.digits} />
      <Minutes filled={intoBlock} />
      <Text variant="caption" tone="muted" centred>
        {timer && !running && `${t('timer.paused')} · `}
        {timer ? progress : t('timer.clock.idle')}
      </Text>
    </Column>
  );
});

const useStyles = themedStyles((colours) => ({
  face: { alignItems: 'center' },
  digits: { fontSize: 60, lineHeight: 64, letterSpacing: -2 },
  minute: { width: 16, height: 6, borderRadius: 2, backgroundColor: colours.line },
}));
