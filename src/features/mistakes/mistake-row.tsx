import { memo, type ReactElement } from 'react';

import { rowById } from '@/domain/data/table';
import { wallDay } from '@/domain/instant';
import { type Mistake, SOLVES_TO_RESOLVE } from '@/domain/mistakes/schema';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { MistakePlace } from './mistake-place';

interface Props {
  mistake: Mistake;
  /** Mistakes of other years show theirs. */
  thisYear: string;
  onPress: (mistake: Mistake) => void;
}

export const MistakeRow = memo(function MistakeRow({ mistake, thisYear, onPress }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const reason = useData((data) => rowById(data.mistakeReasons, mistake.reasonId));
  const { source, note, resolved, review } = mistake;
  const day = wallDay(mistake.createdAt);
  const streak = review?.streak ?? 0;

  return (
    <Touchable onPress={() => onPress(mistake)} style={styles.row}>
      <Row wrap spread>
        <Text variant="strong">{reason?.label}</Text>
        {resolved && <Badge status="good" label={t('mistakes.resolved')} />}
        {!resolved && streak > 0 && (
          <Badge label={t('mistakes.resolve.streak', { streak, needed: SOLVES_TO_RESOLVE })} />
        )}
      </Row>
      {source !== '' && <Text style={styles.source}>{source}</Text>}
      {note !== '' && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {note}
        </Text>
      )}
      <MistakePlace
        mistake={mistake}
        more={day.startsWith(thisYear) ? formats.shortDay(day) : formats.fullDay(day)}
      />
    </Touchable>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    gap: 2,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  source: { fontSize: 15, lineHeight: 22 },
}));
