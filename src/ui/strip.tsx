import type { ReactElement, ReactNode } from 'react';

import { Row } from './layout';
import { Text } from './text';
import { space, themedStyles } from './theme';

/** A lasting message across the top of the app, with small quiet buttons at its end. */
export function Strip({ text, children }: { text: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row spread style={styles.strip}>
      <Text role="status" variant="label">
        {text}
      </Text>
      <Row wrap gap="none" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { paddingLeft: space.lg, paddingRight: space.sm, backgroundColor: colours.accentSoft },
  actions: { flexShrink: 0, maxWidth: '60%', justifyContent: 'flex-end' },
}));
