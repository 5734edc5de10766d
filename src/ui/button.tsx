import type { ReactElement } from 'react';

import { type Glyph, Icon } from './icon';
import { Text, type Tone } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const TONES = { primary: 'onAccent', secondary: 'ink', quiet: 'ink', danger: 'bad' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** A screen or sheet has one primary button. */
  kind?: keyof typeof TONES;
  small?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  small,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, small ? styles.small : styles.large, styles[kind], grow && styles.grow, style]}
      {...props}
    >
      {icon && <Icon glyph={icon} size={small ? 16 : 20} tone={TONES[kind]} />}
      <Text variant={small ? 'label' : 'strong'} tone={TONES[kind]} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  tone = 'ink',
  style,
  ...props
}: Omit<TouchableProps, 'children'> & { label: string; icon: Glyph; tone?: Tone }): ReactElement {
  return (
    <Touchable aria-label={label} style={[useStyles().icon, style]} {...props}>
      <Icon glyph={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.control,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  large: { minHeight: 50, paddingHorizontal: space.lg },
  small: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.sunken },
  quiet: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colours.badSoft },
  icon: { alignItems: 'center', borderRadius: radius.control },
}));
