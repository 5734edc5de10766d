import { memo, type ReactElement } from 'react';

import type { FitLabel } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { Badge, type Status } from '@/ui/marks';

export const FIT_STATUS = {
  safe: 'good',
  target: 'caution',
  reach: 'bad',
  above: 'good',
  near: 'caution',
  below: 'bad',
} as const satisfies Record<FitLabel, Status>;

/** With no label it reads "Not enough data". */
export const FitBadge = memo(function FitBadge({
  label,
}: {
  label: FitLabel | null | undefined;
}): ReactElement {
  const t = useT();
  return label ? (
    <Badge label={t(`exams.fit.labels.${label}`)} status={FIT_STATUS[label]} />
  ) : (
    <Badge label={t('exams.fit.notEnough')} />
  );
});
