import type { ReactElement } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';
import { BAR_TEXT_SCALE, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  text: string;
  actions: readonly { label: string; onPress: () => void }[];
}

/** A lasting message across the top of the app, with its actions at the end. */
export function Strip({ text, actions }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.strip}>
      <Column grow>
        <Text role="status" variant="label" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {text}
        </Text>
      </Column>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Text variant="label" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { paddingLeft: space.lg, paddingRight: space.sm, backgroundColor: colours.accentSoft },
  action: { paddingHorizontal: space.sm },
  link: { textDecorationLine: 'underline' },
}));
