import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { useTargetFits } from '@/store/use-fits';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ReferenceList } from './reference-list';

/** A target's own figures: its yearly means and SDs, its weights and its percentile line. */
export function ReferenceSheet({
  targetId,
  onClose,
}: {
  targetId: string;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const fit = useTargetFits().get(targetId);
  return (
    <Sheet title={t('exams.references.title')} onClose={onClose}>
      <Text tone="muted">{t('exams.references.admittedOnly')}</Text>
      {fit && <ReferenceList fit={fit} />}
    </Sheet>
  );
}
