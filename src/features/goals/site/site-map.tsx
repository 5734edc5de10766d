import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useEffect, useState } from 'react';

import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import type { PinMapProps } from '@/platform/map';
import { CAN_SHOW_MAP, MAP_PROVIDER } from '@/platform/map-support';
import { View } from '@/platform/view';
import { commitOrTell } from '@/store/commit';
import { useSetting } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { onDemand } from '@/ui/on-demand';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

const PinMap = onDemand(() => import('@/platform/map'));

// Phone maps report no tile errors, so silence for this long counts as failure everywhere.
const LOAD_LIMIT_MS = 8000;

type Props = Omit<PinMapProps, 'onLoad'>;

function InPlaceOfMap({
  text,
  action,
  onPress,
}: {
  text: string;
  action: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Column style={useStyles().absent}>
      <Text centred variant="caption" tone="muted">
        {text}
      </Text>
      <Button small icon={MapIcon} label={action} onPress={onPress} />
    </Column>
  );
}

function LoadedMap(props: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [state, setState] = useState<'fetching' | 'loading' | 'shown' | 'failed'>('fetching');
  useEffect(() => {
    // Code that cannot be fetched is one more way for the map to fail, and must not take the page with it.
    if (state === 'fetching')
      PinMap.preload().then(
        () => setState('loading'),
        () => setState('failed'),
      );
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('failed'), LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  if (state === 'failed') {
    return (
      <InPlaceOfMap
        text={t('goals.site.mapFailed')}
        action={t('goals.site.retry')}
        onPress={() => setState('fetching')}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        {state !== 'fetching' && <PinMap {...props} onLoad={() => setState('shown')} />}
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
    <InPlaceOfMap
      text={t('goals.site.askTiles', { provider: MAP_PROVIDER })}
      action={t('goals.site.showMap')}
      onPress={() => commitOrTell(changeSettings({ mapTilesAllowed: true }))}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  absent: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
  frame: { height: 200, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colours.sunken },
}));
