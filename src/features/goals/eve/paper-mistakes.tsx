import { type ReactElement, useMemo } from 'react';

import { allRows, rowById } from '@/domain/data/table';
import { unresolvedFromSchool } from '@/domain/season/paper-mistakes';
import type { TargetFacts } from '@/domain/targets/list';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useSchools } from '@/store/catalogue';
import { useData } from '@/store/use-data';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Card, Column, RuledList, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

export function PaperMistakes({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const identity = useTargetIdentity(target);
  const catalogue = useSchools();
  const all = useData((data) => allRows(data.mistakes));
  const exams = useData((data) => allRows(data.examRecords));
  const reasons = useData((data) => data.mistakeReasons);
  const nodes = useData((data) => data.progressNodes);
  const mistakes = useMemo(
    () => unresolvedFromSchool(all, exams, identity, catalogue),
    [all, exams, identity, catalogue],
  );
  const [shown, more] = usePaged(mistakes);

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
          {shown.map(({ id, source, reasonId, nodeId, note }) => (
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
          {more}
        </RuledList>
      )}
    </Section>
  );
}

const useStyles = themedStyles(() => ({ row: { paddingVertical: space.md } }));
