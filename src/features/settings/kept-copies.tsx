import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';

import type { Pace } from '@/domain/backup/pace';
import type { Data } from '@/domain/data/data';
import { toInstant } from '@/domain/instant';
import { useT } from '@/i18n';
import { ReplaceSheet } from '@/parts/backup/replace-sheet';
import { useMomentText } from '@/parts/backup/use-moment-text';
import { noteChange } from '@/store/backup-notes';
import { showNotice } from '@/store/notice';
import { dataOfCopy, type KeptCopy, keptCopies, removeCopy, replaceData } from '@/store/replace';
import { IconButton } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { Column, Row, RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

/** The way back from an import: the data that the last three replaced. */
export function KeptCopies({ current }: { current: Data }): ReactElement | null {
  const t = useT();
  const momentText = useMomentText();
  const [copies, setCopies] = useState<readonly KeptCopy[]>([]);
  const [restoring, setRestoring] = useState<{ copy: KeptCopy; data: Data } | null>(null);
  const [removing, setRemoving] = useState<KeptCopy | null>(null);

  // An import or an erase changes the list, and either gives new data.
  useEffect(() => void keptCopies().then(setCopies, console.warn), [current]);

  const preview = async (copy: KeptCopy): Promise<void> => {
    const data = await dataOfCopy(copy).catch(() => null);
    if (data) setRestoring({ copy, data });
    else showNotice(t('settings.copies.unreadable'), 'refusal');
  };

  const restore = async (data: Data, pace: Pace): Promise<void> => {
    // The new copy can push out the one being restored, and an Undo would then leave its records nowhere.
    await replaceData(data, pace, { undoable: false });
    noteChange();
    showNotice(t('settings.import.done'));
  };

  const remove = (copy: KeptCopy): void => {
    setRemoving(null);
    removeCopy(copy)
      .then(keptCopies)
      .then(setCopies, () => showNotice(t('settings.copies.notRemoved'), 'refusal'));
  };

  if (copies.length === 0) return null;
  return (
    <Section title={t('settings.copies.title')} caption={t('settings.copies.caption')}>
      <RuledList>
        {copies.map((copy) => (
          <Row key={copy.area} gap="xs">
            <Column grow>
              <ListRow
                title={momentText(copy.savedAt)}
                detail={t('settings.records', { count: copy.records })}
                onPress={() => void preview(copy)}
              />
            </Column>
            <IconButton
              icon={Trash}
              tone="muted"
              label={t('settings.copies.remove', { time: momentText(copy.savedAt) })}
              onPress={() => setRemoving(copy)}
            />
          </Row>
        ))}
      </RuledList>
      {restoring && (
        <ReplaceSheet
          title={t('settings.copies.restoreTitle')}
          madeAt={toInstant(restoring.copy.savedAt)}
          current={current}
          incoming={restoring.data}
          replace={(pace) => restore(restoring.data, pace)}
          onClose={() => setRestoring(null)}
        />
      )}
      {removing && (
        <Confirm
          title={t('settings.copies.removeTitle')}
          message={t('settings.copies.removeMessage', { time: momentText(removing.savedAt) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(removing)}
          onCancel={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
