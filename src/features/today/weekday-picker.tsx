import type { ReactElement } from 'react';

import { EVERY_DAY, isDaily } from '@/domain/tasks/routines';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { CheckOption } from '@/ui/checkbox';
import { Column, Row } from '@/ui/layout';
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
      <Row gap="xs" role="group" aria-label={t('today.routines.weekdays')}>
        {EVERY_DAY.map((day) => (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={value.includes(day)}
            onPress={() => toggle(day)}
            style={[styles.day, value.includes(day) && styles.chosen]}
          >
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              {formats.weekday(day)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <CheckOption
        label={t('today.routines.everyDay')}
        checked={isDaily(value)}
        onChange={(all) => onChange(all ? [...EVERY_DAY] : [])}
      />
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.sunken,
    backgroundColor: colours.sunken,
  },
  chosen: { borderColor: colours.ink, backgroundColor: colours.accentSoft },
}));
