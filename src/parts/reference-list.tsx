import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { Fit } from '@/domain/fit/fit';
import type { Reference } from '@/domain/fit/references';
import { useT } from '@/i18n';
import { Icon } from '@/ui/icon';
import { RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

import { ReferenceForm } from './reference-form';
import { LineForm } from './reference-line-form';
import { WeightsForm } from './reference-weights-form';
import { useReferenceWords } from './reference-words';

/** All that a school's fit is measured against, each row opening its form. */
export function ReferenceList({ fit: { target, schoolKey, references, line } }: { fit: Fit }): ReactElement {
  const t = useT();
  const words = useReferenceWords();
  const [open, setOpen] = useState<Reference | 'newYear' | 'weights' | 'line' | null>(null);
  const close = (): void => setOpen(null);

  return (
    <>
      <RuledList>
        {target &&
          references.map((reference) => (
            <ListRow
              key={reference.year}
              title={t('common.admissionYear', { year: reference.year })}
              detail={words.figures(reference)}
              onPress={() => setOpen(reference)}
            />
          ))}
        {target && (
          <ListRow
            title={t('exams.references.addYear')}
            trailing={<Icon glyph={Plus} size={18} />}
            onPress={() => setOpen('newYear')}
          />
        )}
        {target && (
          <ListRow
            title={t('exams.references.weights')}
            detail={words.weights(target) || t('common.none')}
            onPress={() => setOpen('weights')}
          />
        )}
        <ListRow
          title={t('exams.references.line')}
          detail={line ? words.line(line) : t('common.none')}
          onPress={() => setOpen('line')}
        />
      </RuledList>
      {open === 'line' && <LineForm schoolKey={schoolKey} onClose={close} />}
      {target && open === 'weights' && <WeightsForm target={target} onClose={close} />}
      {target && open === 'newYear' && <ReferenceForm target={target} onClose={close} />}
      {target && open !== null && typeof open === 'object' && (
        <ReferenceForm target={target} stat={open} onClose={close} />
      )}
    </>
  );
}
