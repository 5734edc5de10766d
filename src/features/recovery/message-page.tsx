import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoticeBar } from '@/parts/notice-bar';
import { type Glyph, Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole page that needs neither navigation nor the student's data, for when either is out of reach. */
export function MessagePage({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column role="main" gap="none" grow style={[styles.page, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Icon glyph={icon} size={36} />
          <Heading level={1}>{title}</Heading>
          <Text tone="muted">{message}</Text>
        </Column>
        {children}
      </ScrollView>
      <NoticeBar />
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { backgroundColor: colours.ground },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
}));
