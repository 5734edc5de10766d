import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { TargetDate, TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Button, IconButton } from '@/ui/button';

import { ChecklistSection } from './school/checklist-section';
import { DateSheet } from './school/date-sheet';
import { DatesSection } from './school/dates-section';
import { FactsSection } from './school/facts-section';
import { FitSection } from './school/fit-section';
import { GuidelineSection } from './school/guideline-section';
import { TargetSummary } from './school/target-summary';
import { SiteSection } from './site/site-section';
import { DeleteTarget } from './targets/delete-target';
import { EditTargetSheet } from './targets/target-sheet';
import { WithTarget } from './targets/with-target';

type OpenSheet = { form: 'date'; date?: TargetDate } | { form: 'target' | 'links' };

function SchoolPage({ target }: { target: TargetSchool }): ReactElement {
  const t = useT();
  const { name } = useSchoolIdentity()(target);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const edit = (): void => setSheet({ form: 'target' });

  return (
    <>
      <Screen
        title={name}
        actions={<IconButton label={t('goals.form.title')} icon={Pencil} tone="muted" onPress={edit} />}
        footer={
          <Button
            kind="primary"
            icon={Plus}
            label={t('goals.dates.add')}
            onPress={() => setSheet({ form: 'date' })}
          />
        }
        aside={
          <>
            <SiteSection target={target} />
            <FitSection targetId={target.id} />
            <FactsSection target={target} />
            <DeleteTarget target={target} />
          </>
        }
      >
        <TargetSummary target={target} onEdit={edit} />
        <DatesSection target={target} onEdit={(date) => setSheet({ form: 'date', date })} />
        <GuidelineSection target={target} onAddLink={() => setSheet({ form: 'links' })} />
        <ChecklistSection targetId={target.id} />
      </Screen>
      {sheet?.form === 'date' && <DateSheet target={target} date={sheet.date} onClose={close} />}
      {sheet && sheet.form !== 'date' && (
        <EditTargetSheet target={target} factsOpen={sheet.form === 'links'} onClose={close} />
      )}
    </>
  );
}

export default function SchoolScreen(): ReactElement {
  return <WithTarget page={SchoolPage} />;
}
