import Share from 'lucide-react-native/icons/share';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { writeBackup } from '@/domain/backup/write-backup';
import { wallDay, wallTime } from '@/domain/instant';
import { useT } from '@/i18n';
import { now } from '@/platform/clock';
import { saveTextFile } from '@/platform/files';
import { noteBackup } from '@/store/backup-notes';
import { showNotice } from '@/store/notice';
import { ownData } from '@/store/planner';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { JobProgress } from './job-progress';
import { useJob } from './use-job';

type Props = Pick<ComponentProps<typeof Button>, 'kind' | 'small'> & { label?: string };

/** Exports what is in memory, so a change that could not be saved is in the file too. */
export function ExportButton({ label, ...look }: Props): ReactElement {
  const t = useT();
  const job = useJob();
  const [asking, setAsking] = useState(false);

  const confirmSaved = (): void => {
    setAsking(false);
    showNotice(t('settings.backup.saved'));
    noteBackup(Date.now());
  };

  const exportBackup = (): void =>
    job.run(async (pace) => {
      const instant = now();
      const name = `transfer-planner-${wallDay(instant)}-${wallTime(instant).replace(':', '')}.json`;
      const data = ownData();
      const outcome = await saveTextFile({
        name,
        mimeType: 'application/json',
        write: (append) => writeBackup(data, instant, append, pace),
      });
      if (outcome === 'saved') confirmSaved();
      else if (outcome === 'unknown') setAsking(true);
      else if (outcome === 'downloading') {
        showNotice(t('settings.backup.downloading'));
        noteBackup(Date.now());
      }
    });

  return (
    <Column gap="sm" style={{ flexShrink: 1 }}>
      <Button icon={Share} label={label ?? t('settings.backup.export')} onPress={exportBackup} {...look} />
      {job.share !== null && <JobProgress label={t('settings.backup.exporting')} share={job.share} />}
      {job.failed && <Callout status="bad" text={t('settings.backup.exportFailed')} />}
      {asking && (
        <Sheet
          title={t('settings.backup.askSaved')}
          onClose={() => setAsking(false)}
          footer={
            <Row wrap>
              <Button grow label={t('settings.backup.notSaved')} onPress={() => setAsking(false)} />
              <Button grow kind="primary" label={t('settings.backup.didSave')} onPress={confirmSaved} />
            </Row>
          }
        >
          <Text>{t('settings.backup.askSavedWhy')}</Text>
        </Sheet>
      )}
    </Column>
  );
}
