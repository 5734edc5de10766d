import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { readNumber } from '@/domain/numbers';
import { Problem } from '@/domain/problem';
import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import { commit } from '@/store/commit';
import { useSetting } from '@/store/use-data';
import { FormNumber } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

export function CapSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({ defaultValues: { dailyReviewCap: String(useSetting('dailyReviewCap')) } });

  const save = (typed: string): Problem | null => {
    const dailyReviewCap = readNumber(typed);
    return dailyReviewCap === null
      ? new Problem('required', 'dailyReviewCap')
      : commit(changeSettings({ dailyReviewCap }), t('common.saved'));
  };

  return (
    <FormSheet
      title={t('mistakes.resolve.cap')}
      form={form}
      onSave={({ dailyReviewCap }) => save(dailyReviewCap)}
      onClose={onClose}
    >
      <FormNumber
        control={form.control}
        savesOnEnter
        name="dailyReviewCap"
        inputMode="numeric"
        label={t('mistakes.resolve.capField')}
        hint={t('mistakes.resolve.capHint')}
      />
    </FormSheet>
  );
}
