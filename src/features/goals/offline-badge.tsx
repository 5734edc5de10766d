import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { useCatalogueStatus } from '@/store/catalogue-query';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';

export function OfflineBadge(): ReactElement | null {
  const t = useT();
  if (!useCatalogueStatus().offline) return null;
  return (
    <Row wrap role="status">
      <Badge status="caution" label={t('goals.catalogue.offline')} />
      <Text variant="caption" tone="muted">
        {t('goals.catalogue.offlineHint')}
      </Text>
    </Row>
  );
}
