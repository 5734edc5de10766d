import { memo, type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { setDailyGoal } from '@/domain/time/goal';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { commit } from '@/store/commit';
import { useSetting } from '@/store/use-data';
import { FormNumber } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

function GoalSheet({ goal, onClose }: { goal: number; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    defaultValues: { hours: String(Math.floor(goal / 60) || ''), minutes: String(goal % 60 || '') },
  });
  return (
    <FormSheet
      title={t('timer.settings.goal')}
      form={form}
      onSave={(typed) => commit(setDailyGoal(typed), t('common.saved'))}
      onClose={onClose}
    >
      <Row gap="md" wrap>
        <FormNumber grow savesOnEnter control={form.control} name="hours" label={t('timer.settings.hours')} />
        <FormNumber
          grow
          savesOnEnter
          control={form.control}
          name="minutes"
          label={t('timer.settings.minutes')}
        />
      </Row>
      <Text variant="caption" tone="muted">
        {t('timer.settings.goalHint')}
      </Text>
    </FormSheet>
  );
}

/** Shows the daily goal, and opens it for editing. */
export const GoalRow = memo(function GoalRow(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const goal = useSetting('dailyGoalMinutes');
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        title={t('timer.settings.goal')}
        detail={goal === null ? t('timer.settings.noGoal') : formats.duration(goal)}
        onPress={() => setEditing(true)}
      />
      {editing && <GoalSheet goal={goal ?? 0} onClose={() => setEditing(false)} />}
    </>
  );
});
