import { type ReactElement, useMemo, useState } from 'react';

import { allRows, rowById } from '@/domain/data/table';
import { unresolvedFromSchool } from '@/domain/season/paper-mistakes';
import type { TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { useSchools } from '@/store/catalogue';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Card, Column, RuledList, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

import { joined } from '../use-date-words';

const PAGE = 20;

export function PaperMistakes({ target }: { target: TargetSchool }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const identify = useSchoolIdentity();
  const catalogue = useSchools();
  const all = useData((data) => allRows(data.mistakes));
  const exams = useData((data) => allRows(data.examRecords));
  const reasons = useData((data) => data.mistakeReasons);
  const nodes = useData((data) => data.progressNodes);
  const [shown, setShown] = useState(PAGE);
  const mistakes = useMemo(
    () => unresolvedFromSchool(all, exams, identify(target), catalogue),
    [all, exams, identify, target, catalogue],
  );

  return (
    <Section
      title={t('goals.eve.mistakes')}
      action={mistakes.length > 0 && <Text variant="strong">{mistakes.length}</Text>}
    >
      {mistakes.length === 0 ? (
        <Card>
          <Text tone="muted">{t('goals.eve.noMistakes')}</Text>
        </Card>
      ) : (
        <RuledList>
          {mistakes.slice(0, shown).map(({ id, source, reasonId, nodeId, note }) => (
            <Column key={id} gap="none" style={styles.row}>
              <Text variant="strong">
                {joined([rowById(reasons, reasonId)?.label, rowById(nodes, nodeId)?.title])}
              </Text>
              {source !== '' && (
                <Text variant="caption" tone="muted">
                  {source}
                </Text>
              )}
              {note !== '' && <Text>{note}</Text>}
            </Column>
          ))}
        </RuledList>
      )}
      {mistakes.length > shown && (
        <Button
          label={t('goals.eve.more', { count: Math.min(PAGE, mistakes.length - shown) })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}

const useStyles = themedStyles(() => ({ row: { paddingVertical: space.md } }));
