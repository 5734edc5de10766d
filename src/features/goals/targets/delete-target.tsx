import { type ReactElement, useState } from 'react';

import { rowById } from '@/domain/data/table';
import { papersLostWith, removeTarget } from '@/domain/targets/changes';
import { checklistOf } from '@/domain/targets/checklist';
import type { TargetFacts } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';

export function DeleteTarget({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { name } = useTargetIdentity(target);
  const papers = useData((data) => papersLostWith(data, target.id).length);
  const items = useData((data) => checklistOf(data.checklistItems, target.id).length);
  const dates = useData((data) => rowById(data.targetSchools, target.id)?.dates.length ?? 0);
  const [asking, setAsking] = useState(false);

  const lost = [
    ...(dates > 0 ? [t('goals.school.dateCount', { count: dates })] : []),
    ...(items > 0 ? [t('goals.school.itemCount', { count: items })] : []),
  ];

  const remove = (): void => {
    if (commitOrTell(removeTarget(target.id), t('goals.school.removed', { name }))) {
      navigation.popTo('tabs', { screen: 'goals' });
    }
  };

  return (
    <>
      <Button
        kind="danger"
        label={t('goals.school.remove')}
        onPress={papers + items + dates > 0 ? () => setAsking(true) : remove}
      />
      {asking && (
        <Confirm
          title={t('goals.school.removeTitle', { name })}
          message={lost.length > 0 ? t('goals.school.removeMessage', { lost: lost.join(', ') }) : undefined}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        >
          {papers > 0 && <Text>{t('goals.school.removePapers', { count: papers })}</Text>}
          {target.schoolId !== null && <Text>{t('goals.school.keepsPapers')}</Text>}
        </Confirm>
      )}
    </>
  );
}
