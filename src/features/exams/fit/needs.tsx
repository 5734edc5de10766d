import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Fit } from '@/domain/fit/fit';
import type { Need } from '@/domain/fit/reading';
import { addCatalogueTarget } from '@/domain/targets/changes';
import { useT } from '@/i18n';
import { ReferenceForm } from '@/parts/reference-form';
import { LineForm } from '@/parts/reference-line-form';
import { newId } from '@/platform/ids';
import { commitOrTell } from '@/store/commit';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { ScoreForm } from '../scores/score-form';
import { StudentProfile } from '../track-settings';
import { useFitWords } from './fit-words';

function NeedForm({
  fit,
  need,
  onClose,
}: {
  fit: Fit;
  need: Need;
  onClose: () => void;
}): ReactElement | null {
  switch (need.what) {
    case 'figures':
    case 'sd':
      return (
        fit.target && (
          <ReferenceForm
            target={fit.target}
            stat={need.what === 'sd' ? need.reference : undefined}
            onClose={onClose}
          />
        )
      );
    case 'line':
      return <LineForm schoolKey={fit.schoolKey} onClose={onClose} />;
    case 'paper':
      return <ScoreForm start={{ kind: 'past', schoolId: fit.schoolKey }} onClose={onClose} />;
    default:
      return (
        <ScoreForm
          start={{ kind: 'mock', bySubject: need.what === 'subject' || undefined }}
          onClose={onClose}
        />
      );
  }
}

interface Props {
  fit: Fit;
  needs: readonly Need[];
  /** Another reading already has the button for the school's figures. */
  figuresAskedAbove?: boolean;
}

function isFigures({ what }: Need): boolean {
  return what === 'figures' || what === 'sd';
}

/** Says what a reading lacks, with a way to supply each thing. */
export function Needs({ fit, needs, figuresAskedAbove }: Props): ReactElement {
  const t = useT();
  const words = useFitWords();
  const { school, shortName } = useSchoolIdentity()(fit.target ?? fit.schoolKey);
  const [open, setOpen] = useState<Need | null>(null);
  const actions = new Map(
    needs.filter((need) => !(figuresAskedAbove && isFigures(need))).map((need) => [need.what, need]),
  );

  // Figures are kept on a target, so a school that is not one yet becomes one first.
  const addTarget = (need: Need): void => {
    if (school && commitOrTell(addCatalogueTarget(newId(), school), t('exams.fit.targetAdded')))
      setOpen(need);
  };

  return (
    <Row wrap>
      <Text variant="caption" tone="muted" style={styles.text}>
        {needs.map(words.need).join(' ')}
      </Text>
      <Row wrap style={styles.actions}>
        {[...actions].map(([what, need]) => {
          if (what === 'profile') return <StudentProfile key={what} />;
          const needsTarget = !fit.target && isFigures(need);
          const label = t(needsTarget ? 'exams.fit.addAsTarget' : `exams.fit.supply.${what}`);
          return (
            <Button
              key={what}
              small
              label={label}
              aria-label={`${label}: ${shortName}`}
              onPress={() => (needsTarget ? addTarget : setOpen)(need)}
            />
          );
        })}
      </Row>
      {open && <NeedForm fit={fit} need={open} onClose={() => setOpen(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexBasis: 150 }, actions: { flexShrink: 1 } });
