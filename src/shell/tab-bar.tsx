import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import ListTree from 'lucide-react-native/icons/list-tree';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import type { TabParams } from '@/parts/routes';
import { View } from '@/platform/view';
import { type Glyph, Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE, radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const ICONS: Record<keyof TabParams, Glyph> = {
  today: CalendarCheck,
  progress: ListTree,
  mistakes: NotebookPen,
  exams: ChartLine,
  goals: Flag,
};

/** "Mistakes" fits a fifth of the smallest phone up to this text size. */
const LABEL_SCALE = 1.15;

export function TabBar({
  state,
  navigation,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.surface, rail ? styles.rail : styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={rail ? styles.railTab : styles.barTab}
            >
              <View style={[styles.pill, selected && styles.current]}>
                <Icon glyph={ICONS[name]} tone={selected ? 'onAccent' : 'muted'} />
              </View>
              <Text
                variant={rail ? 'strong' : 'label'}
                tone={selected ? 'ink' : 'muted'}
                maxFontSizeMultiplier={rail ? BAR_TEXT_SCALE : LABEL_SCALE}
                style={!rail && styles.barLabel}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  surface: { backgroundColor: colours.surface, borderColor: colours.line },
  bar: { borderTopWidth: 1 },
  rail: { borderRightWidth: 1, minWidth: 184 },
  barTabs: { flexDirection: 'row' },
  railTabs: { gap: space.xs, padding: space.md },
  barTab: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingVertical: 6 },
  railTab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.md },
  barLabel: { maxWidth: '100%', fontSize: 12, lineHeight: 16 },
  pill: {
    width: 46,
    maxWidth: '100%',
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - 2,
  },
  current: { backgroundColor: colours.accent },
}));
