import type { ReactElement } from 'react';

import { countRecords } from '@/domain/backup/capacity';
import type { Pace } from '@/domain/backup/pace';
import type { Data } from '@/domain/data/data';
import { useT } from '@/i18n';
import { ExportButton } from '@/parts/backup/export-button';
import { ImportButton } from '@/parts/backup/import-button';
import { useMomentText } from '@/parts/backup/use-moment-text';
import { useBackupNotes } from '@/store/backup-notes';
import { showNotice } from '@/store/notice';
import { replaceData } from '@/store/replace';
import { useData } from '@/store/use-data';
import { Card, Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

import { KeptCopies } from './kept-copies';

export function BackupSection(): ReactElement {
  const t = useT();
  const momentText = useMomentText();
  const data = useData((all) => all);
  const { lastBackupAt, changedSince } = useBackupNotes();
  const isEmpty = countRecords(data) === 0;

  const importData = async (incoming: Data, pace: Pace): Promise<void> => {
    // Over an empty planner, Undo would bring nothing back and could only lose the import.
    await replaceData(incoming, pace, { undoable: !isEmpty });
    showNotice(t('settings.import.done'), isEmpty ? 'plain' : 'undoable');
  };

  return (
    <>
      <Section title={t('settings.backup.title')}>
        <Card gap="lg">
          <Column gap="xs">
            <Text variant="strong">
              {lastBackupAt === null
                ? t('settings.backup.never')
                : t('settings.backup.last', { time: momentText(lastBackupAt) })}
            </Text>
            {lastBackupAt !== null && changedSince !== null && (
              <Text variant="label" tone="caution">
                {t('settings.backup.changed')}
              </Text>
            )}
            <Text variant="caption" tone="muted">
              {t('settings.backup.why')}
            </Text>
          </Column>
          <Column gap="sm">
            <ExportButton kind={isEmpty ? 'secondary' : 'primary'} />
            <ImportButton current={data} primary={isEmpty} replace={importData} />
          </Column>
        </Card>
      </Section>
      <KeptCopies current={data} />
    </>
  );
}
