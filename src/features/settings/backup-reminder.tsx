import type { ReactElement } from 'react';

import { countRecords } from '@/domain/backup/capacity';
import { daysToRemindOf } from '@/domain/backup/reminder';
import { useT } from '@/i18n';
import { ExportButton } from '@/parts/backup/export-button';
import { snoozeBackupReminder, useBackupNotes } from '@/store/backup-notes';
import { useIsSample } from '@/store/planner';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { RestoreHint } from './restore-hint';

/** What Today says about backups, which is nothing on most days. */
export function BackupReminder(): ReactElement | null {
  const t = useT();
  const isSample = useIsSample();
  const days = daysToRemindOf(useBackupNotes(), useMinute());
  const hasRecords = useData((data) => days !== null && countRecords(data) > 0);
  if (isSample) return null;
  if (!hasRecords) return <RestoreHint />;

  return (
    <Card gap="sm">
      <Text variant="label" tone="muted">
        {t('settings.reminder.text', { days })}
      </Text>
      <Row wrap>
        <ExportButton small label={t('settings.reminder.export')} />
        <Button small kind="quiet" label={t('settings.reminder.later')} onPress={snoozeBackupReminder} />
      </Row>
    </Card>
  );
}
