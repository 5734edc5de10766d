import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { type Answer, answerMistake, reviewAfter } from '@/domain/mistakes/answer';
import type { Queue } from '@/domain/mistakes/queue';
import { type Mistake, SOLVES_TO_RESOLVE } from '@/domain/mistakes/schema';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useSetting } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Meter } from '@/ui/charts/meter';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Highlight } from '@/ui/marks';

import { CapSheet } from './cap-sheet';
import { MistakeSheet } from './mistake-sheet';
import { ResolveCard } from './resolve-card';
import { useQueue } from './use-queue';

const DOUBLE_TAP_MS = 300;

function NothingLeft({ answered, capped, cap }: Queue & { cap: number }): ReactElement {
  const t = useT();
  if (answered === 0) {
    return (
      <EmptyState
        icon={CheckCheck}
        title={t('mistakes.resolve.nothingTitle')}
        hint={t('mistakes.resolve.nothingHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={CheckCheck}
      title={t('mistakes.resolve.doneTitle')}
      hint={
        capped ? t('mistakes.resolve.doneCapped', { cap }) : t('mistakes.resolve.done', { count: answered })
      }
    />
  );
}

export default function ResolveScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const queue = useQueue();
  const { answered, left } = queue;
  const cap = useSetting('dailyReviewCap');
  const today = useToday();
  const [putOff, setPutOff] = useState<readonly string[]>([]);
  const [editing, setEditing] = useState<Mistake | null>(null);
  const [changingCap, setChangingCap] = useState(false);

  const due = useMemo(() => queue.inOrder(), [queue]);
  const [mistake] = [...due].sort((a, b) => putOff.lastIndexOf(a.id) - putOff.lastIndexOf(b.id));

  // A double tap would answer for the next mistake, unseen.
  const [justAnswered, setJustAnswered] = useState(false);
  useEffect(() => {
    if (!justAnswered) return undefined;
    const timeout = setTimeout(() => setJustAnswered(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [justAnswered]);

  const give = (current: Mistake, answer: Answer): void => {
    setJustAnswered(true);
    const { streak, dueOn } = reviewAfter(current, answer, today);
    commitOrTell(
      answerMistake(current.id, answer),
      streak === SOLVES_TO_RESOLVE
        ? t('mistakes.resolve.nowResolved')
        : t('mistakes.resolve.returnsOn', { day: formats.shortDay(dueOn) }),
    );
  };

  const footer = mistake ? (
    <Row wrap>
      <Button
        grow
        label={t('mistakes.resolve.missed')}
        disabled={justAnswered}
        onPress={() => give(mistake, 'missed')}
      />
      <Button
        grow
        kind="primary"
        label={t('mistakes.resolve.solved')}
        disabled={justAnswered}
        onPress={() => give(mistake, 'solved')}
      />
    </Row>
  ) : (
    <Button kind="primary" label={t('common.close')} onPress={navigation.goBack} />
  );

  return (
    <Screen title={t('mistakes.resolve.title')} footer={footer}>
      {mistake ? (
        <Column gap="lg">
          <Column gap="sm">
            <Row spread>
              <Highlight variant="title">
                {t('mistakes.resolve.position', { position: answered + 1, total: answered + left })}
              </Highlight>
              {left > 1 && (
                <Button
                  small
                  label={t('mistakes.resolve.skip')}
                  onPress={() => setPutOff([...putOff, mistake.id])}
                />
              )}
            </Row>
            <Meter share={answered / (answered + left)} />
          </Column>
          <ResolveCard mistake={mistake} onEdit={() => setEditing(mistake)} />
        </Column>
      ) : (
        <NothingLeft {...queue} cap={cap} />
      )}
      <Button
        small
        kind="quiet"
        icon={SlidersHorizontal}
        label={t('mistakes.resolve.capButton', { cap })}
        onPress={() => setChangingCap(true)}
      />
      {editing && <MistakeSheet mistake={editing} onClose={() => setEditing(null)} />}
      {changingCap && <CapSheet onClose={() => setChangingCap(false)} />}
    </Screen>
  );
}
