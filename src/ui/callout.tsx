import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './layout';
import type { Status } from './marks';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface Props {
  text: string;
  /** `bad` is a refusal, and is announced as an alert. */
  status?: Status;
  /** Small buttons that act on the message. */
  children?: ReactNode;
}

export function Callout({ text, status = 'muted', children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={[styles.box, styles[status]]}>
      <Text
        role={status === 'bad' ? 'alert' : undefined}
        variant="label"
        tone={status === 'muted' ? 'ink' : status}
        style={styles.text}
      >
        {text}
      </Text>
      {Boolean(children) && <Row wrap>{children}</Row>}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { padding: space.md, borderRadius: radius.control },
  text: { fontWeight: '500' },
  muted: { backgroundColor: colours.sunken },
  good: { backgroundColor: colours.goodSoft },
  caution: { backgroundColor: colours.cautionSoft },
  bad: { backgroundColor: colours.badSoft },
}));
