import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Fit } from '@/domain/fit/fit';
import { type FitLabel, LINE_SCALE, type Scale, SCORE_SCALE } from '@/domain/fit/z-score';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';

const ROOM_FOR_TALLY = 360;

/** How many schools have each label. Lines are counted apart, since they are on another scale. */
export function Standing({ fits }: { fits: readonly Fit[] }): ReactElement | null {
  const t = useT();
  const totalOf = (label?: FitLabel): number =>
    fits.filter(({ headline }) => headline?.label === label).length;
  const tally = ({ labels }: Scale): string =>
    joined(
      [...labels]
        .reverse()
        .map((label) => totalOf(label) > 0 && t(`exams.fit.tally.${label}`, { total: totalOf(label) })),
    );
  const scores = tally(SCORE_SCALE);
  const lineTally = tally(LINE_SCALE);
  const lines = lineTally && t('exams.fit.tally.ofLines', { tally: lineTally });
  const lacking = totalOf(undefined);

  const roomy = useWindowDimensions().width >= ROOM_FOR_TALLY;
  if (!scores && !lines) return null;
  const notes = [
    totalOf('safe') === 0 && t(scores ? 'exams.fit.noneSafe' : 'exams.fit.noneSafeByLine'),
    scores && lines && t('exams.fit.byPercentile', { tally: lines }),
    lacking > 0 && t('exams.fit.lacking', { count: lacking }),
  ].filter(Boolean);
  return (
    <>
      <Highlight variant={roomy ? 'title' : 'heading'}>{scores || lines}</Highlight>
      {notes.map((note, index) => (
        <Text key={index} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </>
  );
}
