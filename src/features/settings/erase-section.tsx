import { type ReactElement, useState } from 'react';

import { countRecords } from '@/domain/backup/capacity';
import { useT } from '@/i18n';
import { useJob } from '@/parts/backup/use-job';
import { showNotice } from '@/store/notice';
import { eraseAllData } from '@/store/replace';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Confirm } from '@/ui/confirm';
import { Card, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

function EraseConfirm({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const job = useJob();
  const count = useData(countRecords);

  const erase = async (): Promise<void> => {
    await eraseAllData();
    onClose();
    showNotice(t('settings.erase.done'));
  };

  return (
    <Confirm
      title={t('settings.erase.confirmTitle')}
      message={t('settings.erase.message', { count })}
      confirmLabel={t('settings.erase.confirm')}
      onConfirm={() => job.run(erase)}
      onCancel={() => !job.running && onClose()}
    >
      {job.failed && <Callout status="bad" text={t('settings.erase.failed')} />}
    </Confirm>
  );
}

export function EraseSection(): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <Section title={t('settings.erase.title')}>
      <Card>
        <Text variant="caption" tone="muted">
          {t('settings.erase.privacy')}
        </Text>
        <Button kind="danger" label={t('settings.erase.button')} onPress={() => setAsking(true)} />
      </Card>
      {asking && <EraseConfirm onClose={() => setAsking(false)} />}
    </Section>
  );
}
