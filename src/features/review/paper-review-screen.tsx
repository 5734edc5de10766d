import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { ScrollViewInstance } from 'react-native';

import { isChosen } from '@/domain/mistakes/changes';
import { isProblem } from '@/domain/problem';
import { nextWithoutReason } from '@/domain/review/questions';
import { scoreOf } from '@/domain/review/save-review';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { problemText } from '@/i18n/problem-text';
import { Screen } from '@/parts/screen';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Column, Row } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Heading, Text } from '@/ui/text';

import { MarksStep } from './marks-step';
import { PaperStep } from './paper-step';
import { OPTION_FIELDS, type PaperValues } from './paper-values';
import { ReasonsStep } from './reasons-step';
import { useLeaveGuard } from './use-leave-guard';
import { type Review, useReview } from './use-review';

const STEPS = ['paper', 'marks', 'reasons'] as const;
type Step = (typeof STEPS)[number];

function RunningScore({ review }: { review: Review }): ReactElement {
  const t = useT();
  const { number } = useFormats();
  const result = scoreOf(review.paper, review.questions);
  return (
    <Column gap="none">
      <Text variant="label" tone="muted">
        {review.paperName()}
      </Text>
      <Highlight variant="title">
        {isProblem(result)
          ? '–'
          : t('review.score', { score: number(result.score), maxScore: number(result.maxScore) })}
      </Highlight>
    </Column>
  );
}

export default function PaperReviewScreen(): ReactElement {
  const t = useT();
  const review = useReview();
  const { form, paper, questions } = review;
  const [step, setStep] = useState<Step>('paper');
  const [openNumber, setOpenNumber] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [paperRefusals, setPaperRefusals] = useState(0);
  const scroller = useRef<ScrollViewInstance>(null);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  const current = questions.find(({ number }) => number === openNumber) ?? questions[0];

  const goTo = (next: Step): void => {
    setRefusal(null);
    setStep(next);
  };
  const previous = STEPS[STEPS.indexOf(step) - 1];
  const guard = useLeaveGuard(review.started, previous ? () => goTo(previous) : null);

  const toMarks = (): void => {
    form.clearErrors();
    const problem = review.checkPaper();
    if (!problem) return goTo('marks');
    setPaperRefusals(paperRefusals + 1);
    form.setError(problem.field as keyof PaperValues, { message: problemText(problem) });
    // Next would look dead if the error were out of view. The options need a frame to open.
    const isLow = problem.field === 'questionCount' || OPTION_FIELDS.some((name) => name === problem.field);
    if (isLow) requestAnimationFrame(() => scroller.current?.scrollToEnd());
    else scroller.current?.scrollTo({ y: 0 });
  };

  const toReasons = (): void => {
    setOpenNumber(nextWithoutReason(questions, 0)?.number ?? 0);
    goTo('reasons');
  };

  const save = (): void => {
    const problem = review.save();
    if (!problem) return guard.leave();
    const culprit = questions[Number(problem.field?.split('.')[1])];
    if (culprit) setOpenNumber(culprit.number);
    setRefusal(problemText(problem));
  };

  const isLast = step === 'reasons' || (step === 'marks' && questions.length === 0);
  const goOn = step === 'paper' ? toMarks : toReasons;
  const given = questions.filter(({ reason }) => isChosen(reason)).length;

  return (
    <Screen
      scrollRef={scroller}
      title={t('review.title')}
      footer={
        <>
          {refusal !== null && <Callout status="bad" text={refusal} />}
          {step === 'reasons' && (
            // On a small phone the question's heading scrolls away while its reasons are in view.
            <Text role="status" variant="label" centred>
              {t('review.reasonsGiven', { question: current?.number, given, total: questions.length })}
            </Text>
          )}
          <Button
            kind="primary"
            label={t(isLast ? 'common.save' : 'review.next')}
            onPress={isLast ? save : goOn}
          />
        </>
      }
    >
      <Column gap="lg">
        {step !== 'paper' && <RunningScore review={review} />}
        <Column gap="sm">
          <Row spread wrap>
            <Heading>{t(`review.steps.${step}`)}</Heading>
            <Text variant="caption" tone="muted">
              {t('review.step', { step: STEPS.indexOf(step) + 1, steps: STEPS.length })}
            </Text>
          </Row>
          {step === 'paper' && (
            <FormProvider {...form}>
              <PaperStep control={form.control} refusals={paperRefusals} />
            </FormProvider>
          )}
          {step === 'marks' && (
            <MarksStep
              questionCount={paper.questionCount ?? 0}
              questions={questions}
              onToggle={review.toggle}
            />
          )}
          {step === 'reasons' && current && (
            <ReasonsStep
              questions={questions}
              current={current}
              mixed={paper.mixed}
              onOpen={setOpenNumber}
              onChange={(question) => {
                setRefusal(null);
                review.change(question);
              }}
            />
          )}
        </Column>
      </Column>
      {guard.question}
    </Screen>
  );
}
