import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { useT } from '@/i18n';
import { Disclosure } from '@/ui/disclosure';
import { FormDate, FormNumber } from '@/ui/form/fields';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { OPTION_FIELDS, type PaperValues } from './paper-values';

export function PaperOptions({ control }: { control: Control<PaperValues> }): ReactElement {
  const t = useT();
  const kind = useWatch({ control, name: 'kind' });
  const { dirtyFields } = useFormState({ control });
  return (
    <Disclosure label={t('review.options')} startOpen={OPTION_FIELDS.some((name) => dirtyFields[name])}>
      <Column gap="xs">
        <Row wrap>
          <FormNumber grow control={control} name="points" label={t('review.points')} />
          <FormNumber grow control={control} name="maxScore" label={t('review.maxScore')} />
        </Row>
        <Text variant="caption" tone="muted">
          {t('review.pointsHint')}
        </Text>
      </Column>
      <Row wrap>
        <FormNumber grow control={control} name="penalty" label={t('review.penalty')} />
        <FormNumber grow control={control} name="minutes" label={t('review.minutes')} inputMode="numeric" />
      </Row>
      {kind === 'mock' && <FormNumber control={control} name="percentile" label={t('review.percentile')} />}
      <FormDate control={control} name="date" label={t('review.date')} />
    </Disclosure>
  );
}
