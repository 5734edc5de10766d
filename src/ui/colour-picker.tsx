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

  // Two even rows.
  const width = `${Math.floor(100 / Math.ceil(choices.length / 2))}%` as const;
  return (
    <View role="radiogroup" aria-label={t('common.colour')} style={styles.group}>
      {choices.map(([name, colour]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`common.colours.${name}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.target, { width }]}
        >
          <View style={[styles.ring, colour === value && styles.selected]}>
            <Swatch colour={colour} size={30} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 320 },
  target: { alignItems: 'center' },
  ring: { padding: 5, borderRadius: radius.card, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colours.ink },
}));
