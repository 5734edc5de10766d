import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useT } from '@/i18n';
import { undo } from '@/store/commit';
import { dismissNotice, useNotice } from '@/store/notice';
import { Rise } from '@/ui/rise';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const SHOWN_MS = 6000;

export function NoticeBar(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const notice = useNotice();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timeout = setTimeout(dismissNotice, SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  if (!notice) return null;
  return (
    <Rise style={styles.bar}>
      <Text
        role={notice.kind === 'refusal' ? 'alert' : 'status'}
        variant="label"
        tone="onInk"
        style={styles.text}
      >
        {notice.text}
      </Text>
      {notice.kind === 'undoable' && (
        <Touchable onPress={undo} style={styles.undo}>
          <Text variant="label" tone="onInk" style={styles.link}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </Rise>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.ink,
  },
  text: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md, fontWeight: '500' },
  undo: { paddingHorizontal: space.lg },
  link: { textDecorationLine: 'underline' },
}));
