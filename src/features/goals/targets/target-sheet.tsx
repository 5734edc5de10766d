import { type ReactElement, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { STREAMS, TRACKS } from '@/domain/fit/schema';
import { nextColour } from '@/domain/palette';
import type { School } from '@/domain/schools/school';
import { addCatalogueTarget, addCustomTarget, editTarget } from '@/domain/targets/changes';
import { allTargets, type TargetFacts } from '@/domain/targets/list';
import { useLanguage, useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { useSchoolIdentity, useTargetIdentity } from '@/store/use-school-identity';
import { ColourPicker } from '@/ui/colour-picker';
import { Disclosure } from '@/ui/disclosure';
import { FormChips, FormControl, FormNumber, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { fieldsOf, type TargetValues, valuesOf } from './target-form';

interface FieldsProps {
  control: Control<TargetValues>;
  school: School | undefined;
  ownColour: string;
  factsOpen?: boolean;
}

function TargetFormFields({ control, school, ownColour, factsOpen }: FieldsProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const link = { control, inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;
  const unset = { value: null, label: t('goals.form.unset') };
  const name = (
    <FormText
      control={control}
      savesOnEnter
      name="customName"
      label={t('goals.form.name')}
      placeholder={language === 'ko' ? school?.name : school?.nameEn}
    />
  );

  return (
    <>
      {!school && name}
      <FormText control={control} savesOnEnter name="department" label={t('goals.form.department')} />
      <Row wrap gap="lg">
        <FormChips
          control={control}
          name="track"
          label={t('goals.form.track')}
          options={[...TRACKS.map((value) => ({ value, label: t(`common.tracks.${value}`) })), unset]}
        />
        <FormChips
          control={control}
          name="stream"
          label={t('goals.form.stream')}
          options={[...STREAMS.map((value) => ({ value, label: t(`common.streams.${value}`) })), unset]}
        />
      </Row>
      <Row wrap>
        <FormNumber grow control={control} name="fee" label={t('goals.form.fee')} inputMode="numeric" />
        <FormText grow control={control} name="applicantNumber" label={t('goals.form.applicantNumber')} />
      </Row>
      <FormControl control={control} name="themeColor" label={t('common.colour')}>
        {(value, onChange) => <ColourPicker value={value} onChange={onChange} own={ownColour} />}
      </FormControl>
      <Disclosure label={t('goals.form.facts')} startOpen={factsOpen}>
        {school && (
          <Text variant="caption" tone="muted">
            {t('goals.form.factsHint')}
          </Text>
        )}
        {school && name}
        <FormText
          {...link}
          name="guidelineUrl"
          label={t('goals.form.guidelineUrl')}
          placeholder={school?.guidelineUrl ?? 'https://'}
          autoFocus={factsOpen}
        />
        <FormText
          {...link}
          name="admissionHomeUrl"
          label={t('goals.form.admissionHomeUrl')}
          placeholder={school?.admissionHomeUrl ?? 'https://'}
        />
        <FormText multiline control={control} name="eligibility" label={t('goals.school.eligibility')} />
        <FormText multiline control={control} name="selection" label={t('goals.school.selection')} />
      </Disclosure>
    </>
  );
}

interface NewProps {
  /** A catalogue school that is a target already. Without one, the school is custom. */
  school?: School;
  /** The id, known only from past papers, that the custom school gives a name to. */
  papersOf?: string;
  typedName: string;
  onAdded: (targetId: string) => void;
  onClose: () => void;
}

export function NewTargetSheet({ school, papersOf, typedName, onAdded, onClose }: NewProps): ReactElement {
  const t = useT();
  const identify = useSchoolIdentity();
  const targets = useData(allTargets);
  const [id] = useState(newId);
  const themeColor = school?.themeColor ?? nextColour(targets.map((target) => target.themeColor));
  const form = useForm({ defaultValues: valuesOf({ themeColor, customName: school ? null : typedName }) });
  const schoolName = school && identify(school.id).shortName;

  return (
    <FormSheet
      title={school ? t('goals.add.anotherDepartment', { name: schoolName }) : t('goals.add.customTitle')}
      form={form}
      onClose={onClose}
      onSave={(values) => {
        const problem = commit(
          school
            ? addCatalogueTarget(id, school, fieldsOf(values))
            : addCustomTarget(id, values.customName, fieldsOf(values), papersOf),
          t('goals.add.added', { name: schoolName ?? values.customName }),
        );
        if (!problem) onAdded(id);
        return problem;
      }}
    >
      <TargetFormFields control={form.control} school={school} ownColour={themeColor} />
    </FormSheet>
  );
}

interface EditProps {
  target: TargetFacts;
  factsOpen?: boolean;
  onClose: () => void;
}

export function EditTargetSheet({ target, factsOpen, onClose }: EditProps): ReactElement {
  const t = useT();
  const { school } = useTargetIdentity(target);
  const form = useForm({ defaultValues: valuesOf(target) });
  return (
    <FormSheet
      title={t('goals.form.title')}
      form={form}
      onClose={onClose}
      onSave={(values) => commit(editTarget(target.id, fieldsOf(values)), t('common.saved'))}
    >
      <TargetFormFields
        control={form.control}
        school={school}
        ownColour={school?.themeColor ?? target.themeColor}
        factsOpen={factsOpen}
      />
    </FormSheet>
  );
}
