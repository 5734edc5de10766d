import { useCallback } from 'react';

import { allRows, rowById } from '@/domain/data/table';
import type { Period } from '@/domain/mistakes/period';
import type { MistakeReason } from '@/domain/mistakes/schema';
import { labelKey } from '@/domain/text';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';

export function usePeriodName(): (period: Period) => string {
  const t = useT();
  return (days) => (days === Infinity ? t('mistakes.period.all') : t('mistakes.period.days', { days }));
}

/** A reason's label, with its subject when another subject has a reason of the same label. */
export function useReasonName(): (reason: MistakeReason) => string {
  const t = useT();
  const reasons = useData((data) => data.mistakeReasons);
  const subjects = useData((data) => data.subjects);
  return useCallback(
    ({ id, label, subjectId }) => {
      const key = labelKey(label);
      const subject = rowById(subjects, subjectId)?.name;
      const hasNamesake = allRows(reasons).some((other) => other.id !== id && labelKey(other.label) === key);
      return subject !== undefined && hasNamesake
        ? t('mistakes.reasons.ofSubject', { label, subject })
        : label;
    },
    [t, reasons, subjects],
  );
}
