import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { rowById } from '@/domain/data/table';
import { wallDay } from '@/domain/instant';
import { type Mistake, SOLVES_TO_RESOLVE } from '@/domain/mistakes/schema';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { IconButton } from '@/ui/button';
import { Disclosure } from '@/ui/disclosure';
import { Icon } from '@/ui/icon';
import { Card, Column, Row, Rule } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

import { MistakePlace } from './mistake-place';

function Streak({ streak }: { streak: number }): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Row>
      <Row aria-hidden gap="xs">
        {Array.from({ length: SOLVES_TO_RESOLVE }, (_, index) => (
          <View key={index} style={[styles.cell, index < streak && styles.solved]}>
            {index < streak && <Icon glyph={Check} size={14} tone="onAccent" />}
          </View>
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {t(streak === 0 ? 'mistakes.resolve.rule' : 'mistakes.resolve.streak', {
          streak,
          needed: SOLVES_TO_RESOLVE,
        })}
      </Text>
    </Row>
  );
}

export function ResolveCard({ mistake, onEdit }: { mistake: Mistake; onEdit: () => void }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const reason = useData((data) => rowById(data.mistakeReasons, mistake.reasonId));
  const { source, note, review, createdAt } = mistake;

  return (
    <Card style={styles.card}>
      <Row>
        <Column grow>
          <MistakePlace mistake={mistake} more={formats.shortDay(wallDay(createdAt))} />
        </Column>
        <IconButton label={t('mistakes.edit')} icon={Pencil} tone="muted" onPress={onEdit} />
      </Row>
      <Column gap="xs" style={styles.question}>
        <Text role="status" variant="title" tone={source ? 'ink' : 'muted'}>
          {source || t('mistakes.resolve.noSource')}
        </Text>
        <Text tone="muted">{t('mistakes.resolve.instruction')}</Text>
      </Column>
      <Streak streak={review?.streak ?? 0} />
      <Rule />
      {/* The note may give the answer away, but without a source it is all there is to go by. */}
      <Disclosure key={mistake.id} label={t('mistakes.resolve.reveal')} startOpen={source === ''}>
        <Column gap="xs" style={styles.revealed}>
          <Text variant="strong">{reason?.label}</Text>
          {note !== '' && <Text selectable>{note}</Text>}
        </Column>
      </Disclosure>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { paddingVertical: space.sm },
  question: { paddingTop: space.lg, paddingBottom: space.xxl },
  revealed: { paddingBottom: space.md },
  cell: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
    backgroundColor: colours.sunken,
  },
  solved: { backgroundColor: colours.accent },
}));
