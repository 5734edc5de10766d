import type { ReactElement } from 'react';

import { BLOCK_MINUTES } from '@/domain/time/schema';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Text } from '@/ui/text';

import { useEarnedBlocks } from './use-ticking';

/** What Stop would save, beside a total that does not hold it yet. */
export function EarnedTime(): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const blocks = useEarnedBlocks();
  if (blocks === 0) return null;
  return (
    <Text variant="label" tone="muted">
      {t('timer.onTheTimer', { duration: formats.duration(blocks * BLOCK_MINUTES) })}
    </Text>
  );
}
