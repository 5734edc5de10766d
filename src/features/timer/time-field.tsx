import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { useT } from '@/i18n';
import { FormText } from '@/ui/form/fields';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  grow?: boolean;
}

/** A number pad has no colon, so the example shows that digits alone will do. */
export function TimeField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <FormText
      savesOnEnter
      selectTextOnFocus
      inputMode="numeric"
      placeholder={useT()('timer.timeExample')}
      {...props}
    />
  );
}
