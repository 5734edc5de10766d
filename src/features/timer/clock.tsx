import type { ReactElement } from 'react';

import { timeOfDay } from '@/domain/instant';
import type { Timer } from '@/domain/time/schema';
import { elapsedMs, isRunning } from '@/domain/time/timer';
import { Text } from '@/ui/text';

import { useTicking } from './use-ticking';

/** `27:00`, and `1:27:00` from the first hour. */
function clockText(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  return `${hours > 0 ? `${hours}:` : ''}${timeOfDay(seconds % 3600)}`;
}

type Props = { timer: Timer | undefined } & Omit<Parameters<typeof Text>[0], 'children'>;

/** The running time: the one thing that a tick redraws. */
export function Clock({ timer, ...props }: Props): ReactElement {
  const running = isRunning(timer);
  const seconds = useTicking(running, (nowMs) => (timer ? Math.floor(elapsedMs(timer, nowMs) / 1000) : 0));
  return (
    <Text role="timer" tone={running ? 'ink' : 'muted'} {...props}>
      {clockText(seconds)}
    </Text>
  );
}
