import { memo, type ReactElement } from 'react';

import type { Paper } from '@/domain/exams/papers';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { type ScoreStart, USUAL_MAX } from '../scores/score-values';

// A cell too narrow for 42/50 breaks here, and not inside a number.
const WRAP_POINT = '\u200b';

interface Props {
  schoolId: string;
  schoolName: string;
  year: number;
  attempts: readonly Paper[] | undefined;
  onEnter: (start: ScoreStart) => void;
}

export const PaperCell = memo(function PaperCell({
  schoolId,
  schoolName,
  year,
  attempts = [],
  onEnter,
}: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { number } = useFormats();
  const [first] = attempts;
  const minutes = first?.minutes ? t('common.minutes', { minutes: first.minutes }) : null;
  const state = first
    ? joined([
        `${number(first.score)} / ${number(first.maxScore)}`,
        t('exams.papers.attempts', { count: attempts.length }),
        minutes,
      ])
    : t('exams.papers.unseen');
  const notes = joined([minutes, attempts.length > 1 && `×${attempts.length}`], '\n');

  return (
    <Touchable
      aria-label={t('exams.papers.cell', { name: schoolName, year, state })}
      onPress={() => onEnter({ kind: 'past', schoolId, year })}
      style={[styles.cell, first ? styles.sat : styles.unseen]}
    >
      <Text variant="label" tone={first ? 'ink' : 'muted'} centred>
        {first ? number(first.score) : '+'}
        {first && first.maxScore !== USUAL_MAX && (
          <Text style={styles.notes}>{`${WRAP_POINT}/${number(first.maxScore)}`}</Text>
        )}
      </Text>
      {notes !== '' && (
        <Text centred style={styles.notes}>
          {notes}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((colours) => ({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: space.xs,
    borderRadius: radius.cell,
    borderWidth: 1,
  },
  sat: { justifyContent: 'flex-start', backgroundColor: colours.accentSoft, borderColor: colours.accentSoft },
  unseen: { borderStyle: 'dashed', borderColor: colours.line },
  notes: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
}));
