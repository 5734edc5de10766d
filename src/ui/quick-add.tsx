import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { Problem } from '@/domain/problem';
import { useT } from '@/i18n';
import { problemText } from '@/i18n/problem-text';

import { IconButton } from './button';
import { TextField, type TextFieldProps } from './field';
import { Row } from './layout';
import { radius, themedStyles } from './theme';

interface Props extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'autoFocus' | 'ref' | 'onFocus' | 'onBlur'
> {
  /** A refusal keeps the text and shows under it. */
  onAdd: (text: string) => Problem | null;
}

/** Adds in place: Enter submits, and the box keeps its focus for the next one. */
export function QuickAdd({ onAdd, label, placeholder = label, ...props }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<Problem | null>(null);
  const ready = text.trim() !== '';

  const submit = (): void => {
    if (!ready) return;
    const refusal = onAdd(text);
    setProblem(refusal);
    if (!refusal) setText('');
  };

  return (
    <Row>
      <TextField
        grow
        hideLabel
        label={label}
        placeholder={placeholder}
        value={text}
        error={problem ? problemText(problem) : undefined}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(null);
        }}
        onSubmitEditing={submit}
        // The web build does not know submitBehavior.
        blurOnSubmit={false}
        enterKeyHint="done"
        {...props}
      />
      {ready && (
        <IconButton label={t('common.add')} icon={Plus} tone="onAccent" onPress={submit} style={styles.add} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  add: {
    alignSelf: 'flex-start',
    width: 48,
    height: 48,
    borderRadius: radius.control,
    backgroundColor: colours.accent,
  },
}));
