import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { useT } from '@/i18n';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';

/** Stands at the foot of its parent, over the line that marks today on an axis. */
export function TodayTag({ left, width }: Pick<TextStyle, 'left' | 'width'>): ReactElement {
  return (
    <Text centred variant="caption" tone="onAccent" style={[useStyles().tag, { left, width }]}>
      {useT()('common.today')}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  tag: {
    position: 'absolute',
    bottom: 0,
    borderRadius: radius.cell,
    backgroundColor: colours.accent,
    fontWeight: '600',
  },
}));
