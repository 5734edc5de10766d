import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, type ReactNode } from 'react';

import { useT } from '@/i18n';
import { undo } from '@/store/commit';
import { useNotice } from '@/store/notice';
import { useCanUndo } from '@/store/use-data';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Heading } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

import { useAppNavigation } from './routes';

/** Undo stays on offer until the next change, which outlasts its notice. */
function LingeringUndo(): ReactElement | null {
  const t = useT();
  const canUndo = useCanUndo();
  const inNotice = useNotice((notice) => notice?.kind === 'undoable');
  return canUndo && !inNotice ? (
    <IconButton label={t('common.undo')} icon={Undo2} tone="muted" onPress={undo} />
  ) : null;
}

interface Props {
  title: string;
  isTab: boolean;
  children?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({ title, isTab, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Row gap="none" style={[styles.header, isTab && styles.tab]}>
      {!isTab && <IconButton label={t('common.back')} icon={ArrowLeft} onPress={navigation.goBack} />}
      <Column grow>
        <Heading level={1} variant={isTab ? 'title' : 'heading'}>
          {title}
        </Heading>
      </Column>
      <LingeringUndo />
      {children}
      {isTab && (
        <>
          <IconButton
            label={t('common.help')}
            icon={CircleQuestionMark}
            tone="muted"
            onPress={() => navigation.navigate('help')}
          />
          <IconButton
            label={t('common.settings')}
            icon={Settings}
            tone="muted"
            onPress={() => navigation.navigate('settings')}
          />
        </>
      )}
    </Row>
  );
});

const useStyles = themedStyles(() => ({
  header: { minHeight: 60, paddingHorizontal: space.xs, paddingTop: space.sm },
  tab: { paddingLeft: space.lg },
}));
