import type { ReactElement } from 'react';

import { countRecords } from '@/domain/backup/capacity';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { useData } from '@/store/use-data';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

/** Shows a student on a new phone where a backup goes in. The first record hides it. */
export function RestoreHint(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  if (useData((data) => countRecords(data) > 0)) return null;
  return (
    <Touchable role="link" onPress={() => navigation.navigate('settings')}>
      <Text centred variant="label" tone="muted" style={{ textDecorationLine: 'underline' }}>
        {t('settings.import.invitation')}
      </Text>
    </Touchable>
  );
}
