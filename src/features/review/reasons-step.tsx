import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { isChosen } from '@/domain/mistakes/changes';
import { nextWithoutReason, type Question } from '@/domain/review/questions';
import { useT } from '@/i18n';
import { NodePicker } from '@/parts/node-picker';
import { ReasonPicker } from '@/parts/reason-picker';
import { SubjectPicker } from '@/parts/subject-picker';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { Disclosure } from '@/ui/disclosure';
import { Field, TextField } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  questions: readonly Question[];
  current: Question;
  mixed: boolean;
  onOpen: (number: number) => void;
  onChange: (question: Question) => void;
}

function QuestionStrip({ questions, current, onOpen }: Omit<Props, 'mixed' | 'onChange'>): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Row wrap gap="none" role="radiogroup" aria-label={t('review.missed')} style={styles.strip}>
      {questions.map(({ number, reason }) => {
        const done = isChosen(reason);
        const open = number === current.number;
        return (
          <Touchable
            key={number}
            role="radio"
            aria-checked={open}
            aria-label={t(done ? 'review.doneQuestion' : 'review.pendingQuestion', { question: number })}
            onPress={() => onOpen(number)}
            style={styles.target}
          >
            <View style={[styles.cell, done && styles.done, open && styles.open]}>
              <Text variant="label" tone={open ? 'onInk' : 'ink'}>
                {number}
              </Text>
              {done && <Icon glyph={Check} size={12} tone={open ? 'onInk' : 'ink'} />}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** One question at a time. Its reason comes last, since choosing it moves on to the next. */
export function ReasonsStep({ questions, current, mixed, onOpen, onChange }: Props): ReactElement {
  const t = useT();
  const { number, subjectId } = current;
  const hasNodes = useData((data) => subjectId !== null && data.progressNodes.has(subjectId));
  const unsaved = questions.flatMap((other) =>
    other !== current && isChosen(other.reason) && 'label' in other.reason ? [other.reason.label] : [],
  );

  return (
    <Column>
      <QuestionStrip questions={questions} current={current} onOpen={onOpen} />
      <Card>
        <Column gap="none">
          <Text variant="heading">
            {t('review.markedQuestion', { question: number, mark: t(`review.marks.${current.mark}`) })}
          </Text>
          {questions.length > 1 && (
            <Text variant="caption" tone="muted">
              {t(hasNodes ? 'review.typeFirst' : 'review.movesOn')}
            </Text>
          )}
        </Column>
        {mixed && (
          <Field label={t('common.subject')}>
            <SubjectPicker
              value={subjectId}
              onChange={(id) => id !== subjectId && onChange({ ...current, subjectId: id, nodeId: null })}
            />
          </Field>
        )}
        {hasNodes && (
          <Field label={t('review.typeOptional')}>
            <NodePicker
              subjectId={subjectId}
              value={current.nodeId}
              onChange={(nodeId) => onChange({ ...current, nodeId })}
            />
          </Field>
        )}
        <Field label={t('mistakes.reason')}>
          <ReasonPicker
            subjectId={subjectId}
            value={current.reason}
            unsaved={[...new Set(unsaved)]}
            onChange={(reason, settled) => {
              onChange({ ...current, reason });
              if (settled) onOpen((nextWithoutReason(questions, number) ?? current).number);
            }}
          />
        </Field>
        <Disclosure label={t('review.questionMore')}>
          <TextField
            label={t('review.questionPoints')}
            inputMode="decimal"
            value={current.points}
            onChangeText={(points) => onChange({ ...current, points })}
          />
          <TextField
            multiline
            label={t('mistakes.note')}
            value={current.note}
            onChangeText={(note) => onChange({ ...current, note })}
          />
        </Disclosure>
      </Card>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { marginHorizontal: -3 },
  target: { minWidth: 52, padding: 3 },
  cell: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.sunken,
  },
  done: { backgroundColor: colours.accentSoft },
  open: { backgroundColor: colours.ink },
}));
