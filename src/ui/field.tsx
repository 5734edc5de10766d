import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { TextInput, type TextInputInstance } from 'react-native';

import { useTextScale } from '@/platform/text-scale';

import { Column } from './layout';
import { SheetShownContext } from './sheet-stack';
import { Text } from './text';
import { radius, space, themedStyles, typography, useColours } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** For a control whose purpose is plain to the eye. It still has its name. */
  hideLabel?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
}

/** The least that a field takes of a shared row, which wraps when that is too much. */
const SHARED_WIDTH = 80;
const NOTE_HEIGHT = 96;

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  hideLabel,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const minWidth = SHARED_WIDTH * useTextScale();
  return (
    <Column gap="xs" grow={grow} style={[styles.field, grow && styles.topAligned, grow && { minWidth }]}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="bad">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

// maxLength would cut a Hangul syllable while it is composed, so lengths are checked on save.
export type TextFieldProps = FieldProps & Omit<ComponentProps<typeof TextInput>, 'maxLength'>;

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  grow,
  style,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const textScale = useTextScale();
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => input.current as TextInputInstance, []);
  // Asked again once its sheet is up, since until then the sheet behind takes the focus back.
  const wantsFocus = props.autoFocus === true && use(SheetShownContext);
  useEffect(() => {
    if (wantsFocus) input.current?.focus();
  }, [wantsFocus]);

  return (
    <Field label={label} hint={hint} error={error} hideLabel={hideLabel} grow={grow}>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={error !== undefined}
        autoComplete="off"
        placeholderTextColor={useColours().muted}
        style={[
          styles.input,
          props.multiline && [styles.multiline, { minHeight: NOTE_HEIGHT * textScale }],
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { maxWidth: '100%' },
  topAligned: { alignSelf: 'flex-start' },
  input: {
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
    color: colours.ink,
    fontSize: typography.body.fontSize,
  },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colours.bad },
}));
