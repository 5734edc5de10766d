import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';

import type { TargetSchool } from '@/domain/targets/schema';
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

const Facts = memo(function Facts({ target }: { target: TargetSchool | null }): ReactElement | null {
  return (
    target && (
      <>
        <SiteSection target={target} />
        <FitSection targetId={target.id} />
        <FactsSection target={target} />
        <DeleteTarget target={target} />
      </>
    )
  );
});

function AddDateButton({ target }: { target: TargetSchool }): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button kind="primary" icon={Plus} label={t('goals.dates.add')} onPress={() => setAdding(true)} />
      {adding && <DateSheet target={target} onClose={() => setAdding(false)} />}
    </>
  );
}

function SchoolPage({ target }: { target: TargetSchool }): ReactElement {
  const t = useT();
  const { name } = useSchoolIdentity()(target);
  const [editing, setEditing] = useState<'details' | 'links' | null>(null);
  const edit = (): void => setEditing('details');
  // The lower half follows a frame behind, so that opening the page and saving a date paint at once.
  const drawnLater = useDeferredValue<TargetSchool | null>(target, null);

  return (
    <>
      <Screen
        title={name}
        actions={<IconButton label={t('goals.form.title')} icon={Pencil} tone="muted" onPress={edit} />}
        footer={<AddDateButton target={target} />}
        aside={<Facts target={drawnLater} />}
      >
        <TargetSummary target={target} onEdit={edit} />
        <DatesSection target={target} />
        <GuidelineSection target={target} onAddLink={() => setEditing('links')} />
        {drawnLater && <ChecklistSection targetId={target.id} />}
      </Screen>
      {editing && (
        <EditTargetSheet target={target} factsOpen={editing === 'links'} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

export default function SchoolScreen(): ReactElement {
  return <WithTarget page={SchoolPage} />;
}
