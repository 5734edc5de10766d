import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (count: number) => void;
}

export function PeriodStepper({ title, previousLabel, nextLabel, onStep }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" spread style={styles.row}>
      <IconButton label={previousLabel} icon={ChevronLeft} tone="muted" onPress={() => onStep(-1)} />
      <Text variant="strong" centred aria-live="polite">
        {title}
      </Text>
      <IconButton label={nextLabel} icon={ChevronRight} tone="muted" onPress={() => onStep(1)} />
    </Row>
  );
}

// The arrows' targets reach into the gutter, so that the arrows line up with the content.
const useStyles = themedStyles(() => ({ row: { flexShrink: 1, marginHorizontal: -12 } }));
