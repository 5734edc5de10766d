import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useState } from 'react';

import { type Mark, MARKS } from '@/domain/review/marking';
import type { Question } from '@/domain/review/questions';
import { useT } from '@/i18n';
import { View } from '@/platform/view';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const LOOKS = {
  wrong: { glyph: X, tone: 'bad' },
  blank: { glyph: Minus, tone: 'ink' },
  guessed: { glyph: CircleQuestionMark, tone: 'caution' },
} as const;

interface CellProps {
  number: number;
  mark: Mark | undefined;
  brush: Mark;
  onToggle: (number: number, mark: Mark) => void;
}

const Cell = memo(function Cell({ number, mark, brush, onToggle }: CellProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const look = mark && LOOKS[mark];
  return (
    <Touchable
      role="checkbox"
      aria-checked={mark !== undefined}
      aria-label={
        mark
          ? t('review.markedQuestion', { question: number, mark: t(`review.marks.${mark}`) })
          : t('review.question', { question: number })
      }
      onPress={() => onToggle(number, brush)}
      style={styles.target}
    >
      <View style={[styles.cell, mark && styles[mark]]}>
        <Text variant={mark ? 'strong' : 'body'} tone={look?.tone}>
          {number}
        </Text>
        {look && <Icon glyph={look.glyph} size={14} tone={look.tone} />}
      </View>
    </Touchable>
  );
});

interface Props extends Pick<CellProps, 'onToggle'> {
  questionCount: number;
  questions: readonly Question[];
}

/** Five to a row, as on an answer sheet. */
export function MarksStep({ questionCount, questions, onToggle }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [brush, setBrush] = useState<Mark>('wrong');
  const marks = new Map(questions.map(({ number, mark }) => [number, mark]));
  const labelOf = (mark: Mark): string => {
    const total = questions.filter((question) => question.mark === mark).length;
    const name = t(`review.marks.${mark}`);
    return total === 0 ? name : t('review.markCount', { mark: name, total });
  };

  return (
    <Column>
      <Segmented
        label={t('review.markAs')}
        options={MARKS.map((mark) => ({ value: mark, label: labelOf(mark) }))}
        value={brush}
        onChange={setBrush}
      />
      <Row wrap gap="none" style={styles.grid}>
        {Array.from({ length: questionCount }, (_, index) => (
          <Cell
            key={index}
            number={index + 1}
            mark={marks.get(index + 1)}
            brush={brush}
            onToggle={onToggle}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { margin: -3, alignItems: 'stretch' },
  target: { width: '20%', padding: 3 },
  cell: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  wrong: { borderColor: colours.bad, backgroundColor: colours.badSoft },
  blank: { borderColor: colours.ink, backgroundColor: colours.sunken },
  guessed: { borderColor: colours.caution, backgroundColor: colours.cautionSoft },
}));
