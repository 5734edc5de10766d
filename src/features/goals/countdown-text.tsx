import type { ReactElement } from 'react';

import { countdown, type Dated, isDeadline } from '@/domain/season/when';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

import { useDateWords } from './use-date-words';

/** Red only on a deadline's last day. */
export function CountdownText({ dated, now }: { dated: Dated; now: number }): ReactElement {
  const { unit } = countdown(dated, now);
  const lastDayTone = unit !== 'days' && isDeadline(dated) ? 'bad' : 'ink';
  return (
    <Text variant="label" tone={unit === 'past' ? 'muted' : lastDayTone} style={useStyles().text}>
      {useDateWords().countdown(dated, now)}
    </Text>
  );
}

const useStyles = themedStyles(() => ({ text: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' } }));
