import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useT } from '@/i18n';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  /** "More" unless given. */
  label?: string;
  startOpen?: boolean;
  /** Reads as a row of a list, with its arrow at the far end. */
  wide?: boolean;
  children: ReactNode;
}

export function Disclosure({ label, startOpen = false, wide, children }: Props): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(startOpen);
  return (
    <Column gap="xs">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap="xs" spread={wide}>
          <Text variant={wide ? 'body' : 'label'}>{label ?? t('common.more')}</Text>
          <Icon glyph={open ? ChevronUp : ChevronDown} size={16} />
        </Row>
      </Touchable>
      {open && <Column gap="lg">{children}</Column>}
    </Column>
  );
}
