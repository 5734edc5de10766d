import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Icon } from '@/ui/icon';
import { RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

import { useQueue } from './use-queue';

/** Shows only while something is due. */
export function ResolvePrompt(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const { left } = useQueue();
  if (left === 0) return null;
  return (
    <RuledList>
      <ListRow
        leading={<Icon glyph={RotateCcw} />}
        title={t('mistakes.resolve.prompt', { total: left })}
        onPress={() => navigation.navigate('resolve')}
      />
    </RuledList>
  );
}
