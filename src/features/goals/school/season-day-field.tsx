import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Day } from '@/domain/day';
import { dayInThisCycle } from '@/domain/targets/dates';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useToday } from '@/store/use-clock';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { FormDate } from '@/ui/form/fields';

interface Props {
  name: 'date' | 'endDate' | 'dueDate';
  label: string;
  near?: Day;
}

/** A form's day that questions a year outside this season, since such a date would never be counted down. */
export function SeasonDayField(props: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { control, setValue } = useFormContext<Record<Props['name'], string>>();
  const meant = dayInThisCycle(useWatch({ control, name: props.name }), useToday());
  return (
    <>
      <FormDate control={control} {...props} />
      {meant !== null && (
        <Callout status="caution" text={t('goals.dates.otherSeason')}>
          <Button
            small
            label={t('goals.dates.changeTo', { day: formats.fullDay(meant) })}
            onPress={() => setValue(props.name, meant, { shouldDirty: true })}
          />
        </Callout>
      )}
    </>
  );
}
