import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, type ReactNode, useState } from 'react';

import { useT } from '@/i18n';
import { undo } from '@/store/commit';
import { lastUndoableText, showNotice, useNotice } from '@/store/notice';
import { useUndoData } from '@/store/use-data';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Heading } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

import { useAppNavigation } from './routes';

/**
 * Undo stays on offer until the next change, which outlasts its notice.
 * A pushed screen offers only its own changes: there, an earlier one would be taken for the last tap.
 */
function LingeringUndo({ isTab }: { isTab: boolean }): ReactElement | null {
  const t = useT();
  const undoData = useUndoData();
  const [earlierUndoData] = useState(isTab ? null : undoData);
  const offered = undoData !== null && undoData !== earlierUndoData;
  if (!useNotice((notice) => offered && notice?.kind !== 'undoable')) return null;

  const undoAndSayWhat = (): void => {
    undo();
    showNotice(t('common.undone', { what: lastUndoableText() }));
  };
  return <IconButton label={t('common.undo')} icon={Undo2} tone="muted" onPress={undoAndSayWhat} />;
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
      <LingeringUndo isTab={isTab} />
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
