import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';

interface Props {
  /** Null where there is no further page. */
  onEarlier: (() => void) | null;
  onLater: (() => void) | null;
}

export function Pager({ onEarlier, onLater }: Props): ReactElement {
  const t = useT();
  return (
    <Row gap="none">
      <IconButton
        label={t('exams.earlier')}
        icon={ChevronLeft}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      <IconButton
        label={t('exams.later')}
        icon={ChevronRight}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </Row>
  );
}
