import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { CAN_SHOW_MAP, MAP_PROVIDER } from '@/platform/map-support';
import { useSchools } from '@/store/catalogue';
import { useCatalogueStatus } from '@/store/catalogue-query';
import { commitOrTell } from '@/store/commit';
import { showNotice } from '@/store/notice';
import { useSetting } from '@/store/use-data';
import { Button } from '@/ui/button';
import { CheckOption } from '@/ui/checkbox';
import { Card, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

import { OfflineBadge } from './offline-badge';

export function CatalogueSettings(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const schools = useSchools();
  const { refresh, refreshing } = useCatalogueStatus();
  const mapTilesAllowed = useSetting('mapTilesAllowed');
  const asOf = schools.map(({ updatedAt }) => updatedAt).reduce((a, b) => (a > b ? a : b));

  const refreshAndTell = async (): Promise<void> => {
    const count = await refresh();
    if (count === null) showNotice(t('goals.catalogue.failed'), 'refusal');
    else showNotice(count > 0 ? t('goals.catalogue.updated', { count }) : t('goals.catalogue.current'));
  };

  return (
    <Section title={t('goals.catalogue.title')}>
      <Card>
        <Text>{t('goals.catalogue.summary', { schools: schools.length, day: formats.fullDay(asOf) })}</Text>
        <OfflineBadge />
        <Button
          icon={RefreshCw}
          label={t(refreshing ? 'goals.catalogue.refreshing' : 'goals.catalogue.refresh')}
          disabled={refreshing}
          onPress={() => void refreshAndTell()}
        />
        {CAN_SHOW_MAP && (
          <CheckOption
            label={t('goals.catalogue.maps')}
            hint={t('goals.site.askTiles', { provider: MAP_PROVIDER })}
            checked={mapTilesAllowed}
            onChange={(allowed) => commitOrTell(changeSettings({ mapTilesAllowed: allowed }))}
          />
        )}
      </Card>
    </Section>
  );
}
