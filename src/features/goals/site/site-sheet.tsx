import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { readCoordinates, writeCoordinates } from '@/domain/schools/coordinates';
import { ownPin, setExamSite, type Site, type TypedSite } from '@/domain/schools/site';
import type { TargetFacts } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { commit } from '@/store/commit';
import { FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Column } from '@/ui/layout';

import { SiteMap } from './site-map';

/** Where the map opens for a school with no pin at all. */
const SEOUL_CITY_HALL = { lat: 37.5663, lng: 126.9779 };

interface Props {
  target: TargetFacts;
  site: Site;
  onClose: () => void;
}

export function SiteSheet({ target, site, onClose }: Props): ReactElement {
  const t = useT();
  const own = ownPin(target);
  const form = useForm<TypedSite>({
    defaultValues: {
      examSiteName: target.examSiteName,
      address: target.address,
      coordinates: own ? writeCoordinates(own) : '',
    },
  });
  const { control } = form;
  const typedPin = readCoordinates(useWatch({ control, name: 'coordinates' }));

  return (
    <FormSheet
      title={t('goals.site.title')}
      form={form}
      onClose={onClose}
      onSave={(typed) => commit(setExamSite(target.id, typed), t('common.saved'))}
    >
      <FormText
        control={control}
        savesOnEnter
        name="examSiteName"
        label={t('goals.site.name')}
        placeholder={t('goals.site.nameHint')}
      />
      <Column gap="xs">
        <SiteMap
          pin={typedPin ?? site.pin ?? SEOUL_CITY_HALL}
          label={t('goals.site.mapOf', { name: site.name })}
          onPick={(pin) => form.setValue('coordinates', writeCoordinates(pin), { shouldDirty: true })}
        />
      </Column>
      <FormText
        control={control}
        savesOnEnter
        name="coordinates"
        label={t('goals.site.coordinates')}
        hint={t('goals.site.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText control={control} name="address" label={t('goals.site.address')} />
    </FormSheet>
  );
}
