import type { ReactElement } from 'react';

import { EVERY_DAY, isDaily } from '@/domain/tasks/routines';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';
import { CheckOption } from '@/ui/checkbox';
import { Column } from '@/ui/layout';
import { weekStyles } from '@/ui/month-grid';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const toggle = (day: number): void =>
    onChange(EVERY_DAY.filter((other) => value.includes(other) !== (other === day)));

  return (
    <Column gap="none">
      <View role="group" aria-label={t('today.routines.weekdays')} style={weekStyles.week}>
        {EVERY_DAY.map((day) => (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={value.includes(day)}
            onPress={() => toggle(day)}
            style={[weekStyles.day, styles.target]}
          >
            <View style={[styles.day, value.includes(day) && styles.chosen]}>
              <Text variant="label" maxFontSizeMultiplier={1.2}>
                {formats.weekday(day)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <CheckOption
        label={t('today.routines.everyDay')}
        checked={isDaily(value)}
        onChange={(all) => onChange(all ? [...EVERY_DAY] : [])}
      />
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { paddingHorizontal: 2 },
  day: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.sunken,
    backgroundColor: colours.sunken,
  },
  chosen: { borderColor: colours.ink, backgroundColor: colours.accentSoft },
}));
