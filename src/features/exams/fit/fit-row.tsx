import type { ReactElement } from 'react';

import type { Fit } from '@/domain/fit/fit';
import { isComputed } from '@/domain/fit/reading';
import { zText } from '@/domain/fit/z-score';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { SchoolName } from '../school-name';
import { BandPlot } from './band-plot';
import { useFitWords } from './fit-words';
import { Needs } from './needs';

interface Props {
  fit: Fit;
  /** The warnings that stand above the list, since they are true of every row. */
  said: readonly string[];
  onOpen: (fit: Fit) => void;
}

export function FitRow({ fit, said, onOpen }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const words = useFitWords();
  const { name, colour } = useSchoolIdentity()(fit.target ?? fit.schoolKey);
  const { headline, target, readings } = fit;

  // The mock reading is the one to ask for, unless a line is all that the school has.
  const awaited = readings[target || fit.references.length > 0 ? 0 : 2];
  // Once figures are in, what keeps them from counting is said even under another headline.
  const needs = !isComputed(awaited) && (!headline || fit.references.length > 0) ? awaited.needs : [];
  const agreeing = [...readings]
    .filter(isComputed)
    .filter((other) => other !== headline && !fit.dissent.includes(other));
  const notes = headline ? joined([words.gist(headline), ...agreeing.map(words.agreeing)], '\n') : '';
  // A published line's years are in the gist already.
  const caveats = headline ? words.caveats(headline, 'oldLine').filter((text) => !said.includes(text)) : [];
  const warnings = [...fit.dissent.map(words.dissenting), ...caveats].join('\n');

  return (
    <Column gap="none" style={styles.row}>
      <Touchable onPress={() => onOpen(fit)} style={styles.summary}>
        <Row spread wrap gap="xs">
          <SchoolName
            name={name}
            colour={colour}
            department={target ? target.department : t('exams.fit.notTargeted')}
          />
          <FitBadge label={headline?.label} />
        </Row>
        {headline?.kind === 'percentile' && (
          <Text>{t('exams.fit.against', { mine: headline.percentile, line: headline.line.percentile })}</Text>
        )}
        {headline && (
          <Row wrap>
            <Text variant={headline.kind === 'percentile' ? 'label' : 'heading'} style={styles.figure}>
              {zText(headline.value, headline.scale)}
            </Text>
            <BandPlot reading={headline} style={styles.plot} />
          </Row>
        )}
        {notes !== '' && (
          <Text variant="caption" tone="muted">
            {notes}
          </Text>
        )}
        {warnings !== '' && (
          <Text variant="caption" tone="caution">
            {warnings}
          </Text>
        )}
      </Touchable>
      {needs.length > 0 && <Needs fit={fit} needs={needs} />}
    </Column>
  );
}

const useStyles = themedStyles(() => ({
  row: { paddingTop: space.xs, paddingBottom: space.md },
  summary: { gap: space.xs, paddingTop: space.sm },
  figure: { minWidth: 108 },
  plot: { flexGrow: 1, flexBasis: 100 },
}));
