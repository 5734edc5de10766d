import type { ReactElement } from 'react';

import { type Glyph, Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

interface Props {
  icon: Glyph;
  label: string;
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, hint, danger, ...props }: Props): ReactElement {
  const tone = danger ? 'bad' : 'ink';
  return (
    <ListRow
      title={label}
      detail={hint}
      tone={tone}
      leading={<Icon glyph={icon} tone={tone} />}
      trailing={false}
      {...props}
    />
  );
}
