import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { TargetFacts } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { useTargetIdentity } from '@/store/use-school-identity';
import { AfterPaint } from '@/ui/after-paint';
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

function AddDateButton({ targetId }: { targetId: string }): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button kind="primary" icon={Plus} label={t('goals.dates.add')} onPress={() => setAdding(true)} />
      {adding && <DateSheet targetId={targetId} onClose={() => setAdding(false)} />}
    </>
  );
}

function EditButton({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <IconButton label={t('goals.form.title')} icon={Pencil} tone="muted" onPress={() => setEditing(true)} />
      {editing && <EditTargetSheet target={target} onClose={() => setEditing(false)} />}
    </>
  );
}

function SchoolPage({ target }: { target: TargetFacts }): ReactElement {
  return (
    <Screen
      title={useTargetIdentity(target).name}
      actions={<EditButton target={target} />}
      footer={<AddDateButton targetId={target.id} />}
      aside={
        <AfterPaint>
          <ChecklistSection targetId={target.id} />
          <SiteSection target={target} />
          <FactsSection target={target} />
          <DeleteTarget target={target} />
        </AfterPaint>
      }
    >
      <TargetSummary target={target} />
      <DatesSection targetId={target.id} />
      <AfterPaint>
        <GuidelineSection target={target} />
        <FitSection targetId={target.id} />
      </AfterPaint>
    </Screen>
  );
}

export default function SchoolScreen(): ReactElement {
  return <WithTarget page={SchoolPage} />;
}
