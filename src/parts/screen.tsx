import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, type Ref, use, useDeferredValue } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/platform/above-keyboard';
import { Pane } from '@/platform/pane';
import { View } from '@/platform/view';
import { Column } from '@/ui/layout';
import { useAnySheetOpen } from '@/ui/sheet-stack';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { NoticeBar } from './notice-bar';
import { ScreenHeader } from './screen-header';

export const InTabsContext = createContext(false);

function ScreenNotice(): ReactElement | null {
  const focused = useIsFocused();
  const covered = useAnySheetOpen(focused);
  // A sheet's closing is painted first.
  const justCovered = useDeferredValue(covered);
  return focused && !covered && !justCovered ? <NoticeBar /> : null;
}

interface Props {
  title: string;
  /** Icon buttons in the header. */
  actions?: ReactNode;
  /** The second column of a wide window. On a phone it follows the children. */
  aside?: ReactNode;
  /** The main action, pinned under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** No scrolling or padding of its own, for a child that is a virtualised list. */
  fill?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  children?: ReactNode;
}

export function Screen({ title, actions, aside, footer, fill, scrollRef, children }: Props): ReactElement {
  const styles = useStyles();
  const isTab = use(InTabsContext);
  const { bottom } = useSafeAreaInsets();
  // A screen that fills itself lays out its own two columns.
  const twoColumns = useIsWide() && (Boolean(aside) || fill === true);

  return (
    <AboveKeyboard style={styles.page}>
      <View
        role="main"
        style={[styles.frame, !twoColumns && styles.narrow, !isTab && { marginBottom: bottom }]}
      >
        <ScreenHeader title={title} isTab={isTab}>
          {actions}
        </ScreenHeader>
        <View style={styles.fill}>
          {fill ? (
            children
          ) : (
            <Pane>
              <ScrollView
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, twoColumns && styles.columns]}
              >
                <Column gap="xl" grow={twoColumns}>
                  {children}
                </Column>
                {Boolean(aside) && (
                  <Column gap="xl" grow={twoColumns}>
                    {aside}
                  </Column>
                )}
              </ScrollView>
            </Pane>
          )}
          <View style={styles.notice}>
            <ScreenNotice />
          </View>
        </View>
        {Boolean(footer) && (
          <Column gap="sm" style={[styles.footer, twoColumns && styles.underFirstColumn]}>
            {footer}
          </Column>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { alignItems: 'center', backgroundColor: colours.ground },
  frame: { flex: 1, width: '100%', maxWidth: 1120 },
  narrow: { maxWidth: 720 },
  fill: { flex: 1 },
  // The last row can be scrolled clear of a notice.
  content: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 64 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  notice: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  footer: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  underFirstColumn: { width: '50%', alignSelf: 'flex-start', paddingRight: space.xl / 2 },
}));
