import type { ReactElement } from 'react';

import { PALETTE } from '@/domain/palette';
import { useT } from '@/i18n';
import { View } from '@/platform/view';

import { Swatch } from './marks';
import { radius, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  value: string;
  onChange: (colour: string) => void;
  /** A colour from outside the palette that stays on offer, such as a school's own. */
  own?: string;
}

export function ColourPicker({ value, onChange, own }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const choices = Object.entries(PALETTE) as [keyof typeof PALETTE | 'own', string][];
  if (own !== undefined && !choices.some(([, colour]) => colour === own)) choices.unshift(['own', own]);

  return (
    <View role="radiogroup" aria-label={t('common.colour')} style={styles.group}>
      {choices.map(([name, colour]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`common.colours.${name}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.choice, colour === value && styles.selected]}
        >
          <Swatch colour={colour} size={30} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { alignItems: 'center', borderRadius: radius.card, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colours.ink },
}));
