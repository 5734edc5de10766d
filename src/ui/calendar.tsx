import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';

import { addMonths, type Day, monthOf } from '@/domain/day';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';

import { IconButton } from './button';
import { Row } from './layout';
import { MonthGrid, weekStyles } from './month-grid';
import { Text } from './text';
import { radius, themedStyles, TOUCH_TARGET, typography } from './theme';
import { Touchable } from './touchable';

interface Props {
  value: Day;
  today?: Day;
  onChange: (day: Day) => void;
  /** A small mark under a day's number. */
  renderMark?: (day: Day) => ReactNode;
  /** A day's spoken name, when its mark should be heard too. */
  describeDay?: (day: Day) => string;
}

export function Calendar({ value, today, onChange, renderMark, describeDay }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(value));

  return (
    <View>
      <Row spread>
        <IconButton
          label={t('common.previousMonth')}
          icon={ChevronLeft}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong" centred aria-live="polite">
          {formats.month(month)}
        </Text>
        <IconButton
          label={t('common.nextMonth')}
          icon={ChevronRight}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.weeks}>
        <MonthGrid
          month={month}
          renderDay={(day) => (
            <Touchable
              key={day}
              aria-label={describeDay?.(day) ?? formats.fullDay(day)}
              aria-current={day === value ? 'date' : undefined}
              onPress={() => onChange(day)}
              style={[
                weekStyles.day,
                styles.day,
                day === today && styles.today,
                day === value && styles.selected,
              ]}
            >
              <Text variant={day === value ? 'strong' : 'body'} maxFontSizeMultiplier={1.6}>
                {Number(day.slice(8))}
              </Text>
              {renderMark?.(day)}
            </Touchable>
          )}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // Room for six weeks, so that the arrows stay under the finger from month to month.
  weeks: { minHeight: typography.caption.lineHeight + 6 * TOUCH_TARGET },
  day: { alignItems: 'center', borderRadius: radius.control, borderWidth: 1.5, borderColor: 'transparent' },
  today: { backgroundColor: colours.sunken },
  selected: { borderColor: colours.ink, backgroundColor: colours.accentSoft },
}));
