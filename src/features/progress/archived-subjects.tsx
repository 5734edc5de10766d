import { type ReactElement, use } from 'react';

import { allSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Swatch } from '@/ui/marks';

import { OpenSheetContext } from './open-sheet';

export function ArchivedSubjects(): ReactElement | null {
  const t = useT();
  const openSheet = use(OpenSheetContext);
  const archived = useData(allSubjects).filter((subject) => subject.archived);
  if (archived.length === 0) return null;
  return (
    <Section title={t('progress.archived')}>
      <RuledList>
        {archived.map(({ id, name, colour }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Swatch colour={colour} />}
            onPress={() => openSheet({ kind: 'subject', id })}
          />
        ))}
      </RuledList>
    </Section>
  );
}
