import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { nextColour } from '@/domain/palette';
import type { Subject } from '@/domain/subjects/schema';
import { addSubject, allSubjects, editSubject } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { ColourPicker } from '@/ui/colour-picker';
import { FormControl, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

export function SubjectForm({ subject, onClose }: { subject?: Subject; onClose: () => void }): ReactElement {
  const t = useT();
  const taken = useData(allSubjects).map(({ colour }) => colour);
  const form = useForm({
    defaultValues: { name: subject?.name ?? '', colour: subject?.colour ?? nextColour(taken) },
  });
  return (
    <FormSheet
      title={t(subject ? 'progress.subject.edit' : 'common.newSubject')}
      form={form}
      onSave={({ name, colour }) =>
        subject
          ? commit(editSubject(subject.id, { name, colour }), t('common.saved'))
          : commit(addSubject(newId(), name, colour))
      }
      onClose={onClose}
    >
      <FormText
        savesOnEnter
        autoFocus={!subject}
        control={form.control}
        name="name"
        label={t('common.subjectName')}
      />
      <FormControl control={form.control} name="colour" label={t('common.colour')}>
        {(colour, onChange) => <ColourPicker value={colour} onChange={onChange} own={subject?.colour} />}
      </FormControl>
    </FormSheet>
  );
}
