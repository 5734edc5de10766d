import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/i18n';
import { AboveKeyboard } from '@/platform/above-keyboard';
import { useBackCloses } from '@/platform/leaving';
import { Text } from '@/platform/view';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Rise } from './rise';
import { SheetShownContext, useIsFrontSheet } from './sheet-stack';
import { Heading } from './text';
import { radius, space, themedStyles, useIsWide } from './theme';

/** A sheet covers the screen's notices, so it clears an old one and shows new ones above its footer. */
export const SheetNoticeContext = createContext<{ bar: ReactNode; clear: () => void } | null>(null);

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Full height, with no scrolling of its own, for a child that is a virtualised list. */
  fill?: boolean;
  children?: ReactNode;
}

/** Open while mounted. Render a sheet that opens over another inside it, as iOS requires. */
export function Sheet({ title, onClose, footer, fill, children }: SheetProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const inFront = useIsFrontSheet();
  const notices = use(SheetNoticeContext);
  useLayoutEffect(() => notices?.clear(), [notices]);
  const [shown, setShown] = useState(false);
  useBackCloses(inFront, onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // On phones a nested sheet is a child of this one, and would be hidden with it.
      aria-hidden={Platform.OS === 'web' && !inFront}
      onRequestClose={onClose}
      onShow={() => setShown(true)}
    >
      <AboveKeyboard style={[styles.scrim, wide && styles.centred]}>
        {/* Text takes a tap without taking focus, as a Pressable would when the sheet opens. */}
        <Text aria-hidden suppressHighlighting onPress={onClose} style={styles.backdrop} />
        <Rise
          style={[
            styles.panel,
            wide && styles.floating,
            fill && styles.fill,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom + space.md },
          ]}
        >
          <Row spread style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label={t('common.close')} icon={X} tone="muted" onPress={onClose} />
          </Row>
          <SheetShownContext value={shown}>
            {fill ? (
              <Column grow style={styles.gutter}>
                {children}
              </Column>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.gutter, styles.body]}
              >
                {children}
              </ScrollView>
            )}
          </SheetShownContext>
          {inFront && notices?.bar}
          {Boolean(footer) && (
            <Column gap="sm" style={[styles.gutter, styles.footer]}>
              {footer}
            </Column>
          )}
        </Rise>
      </AboveKeyboard>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center' },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  floating: {
    marginBottom: space.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  fill: { flexGrow: 1, flexBasis: 0 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  gutter: { paddingHorizontal: space.lg },
  body: { gap: space.lg, paddingVertical: space.sm },
  footer: { paddingTop: space.sm },
}));
