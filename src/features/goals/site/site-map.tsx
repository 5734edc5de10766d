import MapIcon from 'lucide-react-native/icons/map';
import { lazy, type ReactElement, Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';

import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import type { PinMapProps } from '@/platform/map';
import { CAN_SHOW_MAP, MAP_PROVIDER } from '@/platform/map-support';
import { commitOrTell } from '@/store/commit';
import { useSetting } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';

const PinMap = lazy(() => import('@/platform/map'));

// Phone maps report no tile errors, so silence for this long counts as failure everywhere.
const LOAD_LIMIT_MS = 8000;

type Props = Omit<PinMapProps, 'onLoad'>;

function LoadedMap(props: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('failed'), LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  if (state === 'failed') {
    return (
      <Callout text={t('goals.site.mapFailed')}>
        <Button small kind="quiet" label={t('goals.site.retry')} onPress={() => setState('loading')} />
      </Callout>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <Suspense>
          <PinMap {...props} onLoad={() => setState('shown')} />
        </Suspense>
      </View>
      {props.onPick && (
        <Text variant="caption" tone="muted">
          {t('goals.site.tapToPin')}
        </Text>
      )}
    </>
  );
}

/** Asks once before the first tile, since loading one is a request to a third party. */
export function SiteMap(props: Props): ReactElement | null {
  const t = useT();
  const allowed = useSetting('mapTilesAllowed');
  if (!CAN_SHOW_MAP) return null;
  if (allowed) return <LoadedMap {...props} />;
  return (
    <Callout text={t('goals.site.askTiles', { provider: MAP_PROVIDER })}>
      <Button
        small
        kind="quiet"
        icon={MapIcon}
        label={t('goals.site.showMap')}
        onPress={() => commitOrTell(changeSettings({ mapTilesAllowed: true }))}
      />
    </Callout>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { height: 200, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colours.sunken },
}));
