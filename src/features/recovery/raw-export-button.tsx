import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { wallDay } from '@/domain/instant';
import { useT } from '@/i18n';
import { useJob } from '@/parts/backup/use-job';
import { now } from '@/platform/clock';
import { saveTextFile } from '@/platform/files';
import { rawData } from '@/store/recovery';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

async function exportRawData(): Promise<void> {
  const name = `transfer-planner-raw-${wallDay(now())}.json`;
  await saveTextFile({
    name,
    mimeType: 'application/json',
    write: async (append) => append(await rawData()),
  });
}

export function RawExportButton(): ReactElement {
  const t = useT();
  const job = useJob();
  return (
    <Column gap="xs">
      <Button icon={Share} label={t('settings.recovery.exportRaw')} onPress={() => job.run(exportRawData)} />
      {job.failed && <Callout status="bad" text={t('settings.backup.exportFailed')} />}
      <Text variant="caption" tone="muted">
        {t('settings.recovery.exportRawWhy')}
      </Text>
    </Column>
  );
}
