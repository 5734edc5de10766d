import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { type Day, readDay } from '@/domain/day';
import { wallDay } from '@/domain/instant';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { now } from '@/platform/clock';
import { View } from '@/platform/view';

import { IconButton } from './button';
import { Calendar } from './calendar';
import { Field, type FieldProps, TextField } from './field';
import { Sheet } from './sheet';
import { themedStyles, TOUCH_TARGET } from './theme';

interface Props extends FieldProps {
  /** The text as typed: read it with `readDay`. */
  value: string;
  onChange: (text: string) => void;
  /** Where the calendar opens while the field is empty. */
  near?: Day;
}

/** A date that can be typed, pasted or picked. */
export function DateField({ value, onChange, near, ...field }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const day = readDay(value);
  const today = wallDay(now());

  return (
    <Field {...field} hint={field.hint ?? (day ? formats.day(day) : undefined)}>
      <View>
        <TextField
          hideLabel
          label={field.label}
          value={value}
          onChangeText={onChange}
          placeholder={t('common.example', { value: today })}
          inputMode="numeric"
          style={styles.input}
        />
        <IconButton
          label={`${field.label}: ${t('common.pickDate')}`}
          icon={CalendarDays}
          tone="muted"
          onPress={() => setPicking(true)}
          style={styles.pick}
        />
      </View>
      {picking && (
        <Sheet title={field.label} onClose={() => setPicking(false)}>
          <Calendar
            value={day ?? near ?? today}
            today={today}
            onChange={(picked) => {
              onChange(picked);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themedStyles(() => ({
  input: { paddingRight: TOUCH_TARGET },
  pick: { position: 'absolute', top: 0, right: 0, bottom: 0 },
}));
