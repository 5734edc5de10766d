import type { ReactElement } from 'react';

import { compareText } from '@/domain/data/order';
import { allRows } from '@/domain/data/table';
import { type Filter, NO_FILTER, withSubject } from '@/domain/mistakes/filter';
import { PERIODS } from '@/domain/mistakes/period';
import { isOfferedFor } from '@/domain/mistakes/reasons';
import { useT } from '@/i18n';
import { NodePicker } from '@/parts/node-picker';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

import { SubjectFilter } from './subject-filter';
import { usePeriodName, useReasonName } from './use-names';

interface Props {
  filter: Filter;
  onChange: (filter: Filter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onChange, onClose }: Props): ReactElement {
  const t = useT();
  const periodName = usePeriodName();
  const reasonName = useReasonName();
  const { subjectId } = filter;
  const reasons = useData((data) => allRows(data.mistakeReasons))
    .filter((reason) => subjectId === null || isOfferedFor(reason, subjectId))
    .sort((a, b) => compareText(a.label, b.label));
  const all = { value: null, label: t('common.all') };

  return (
    <Sheet
      title={t('mistakes.list.filters')}
      onClose={onClose}
      footer={
        <Row>
          <Button label={t('common.clear')} onPress={() => onChange(NO_FILTER)} />
          <Button grow kind="primary" label={t('mistakes.list.show')} onPress={onClose} />
        </Row>
      }
    >
      <Field label={t('mistakes.list.state')}>
        <ChipGroup
          label={t('mistakes.list.state')}
          options={[
            all,
            { value: false, label: t('mistakes.unresolved') },
            { value: true, label: t('mistakes.resolved') },
          ]}
          value={filter.resolved}
          onChange={(resolved) => onChange({ ...filter, resolved })}
        />
      </Field>
      <Field label={t('mistakes.period.label')}>
        <ChipGroup
          label={t('mistakes.period.label')}
          options={PERIODS.map((value) => ({ value, label: periodName(value) }))}
          value={filter.period}
          onChange={(period) => onChange({ ...filter, period })}
        />
      </Field>
      <Field
        label={t('common.subject')}
        hint={subjectId === null ? t('mistakes.list.pickSubject') : undefined}
      >
        <SubjectFilter
          label={t('common.subject')}
          value={subjectId}
          onChange={(id) => onChange(withSubject(filter, id))}
        />
      </Field>
      {subjectId !== null && (
        <Field label={t('mistakes.type')}>
          <NodePicker
            subjectId={subjectId}
            value={filter.nodeId}
            onChange={(nodeId) => onChange({ ...filter, nodeId, nodeAlone: false })}
          />
        </Field>
      )}
      <Field label={t('mistakes.reason')}>
        <ChipGroup
          label={t('mistakes.reason')}
          options={[all, ...reasons.map((reason) => ({ value: reason.id, label: reasonName(reason) }))]}
          value={filter.reasonId}
          onChange={(reasonId) => onChange({ ...filter, reasonId })}
        />
      </Field>
    </Sheet>
  );
}
