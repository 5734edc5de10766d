import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';

import { rowById } from '@/domain/data/table';
import { toInstant } from '@/domain/instant';
import { joined } from '@/domain/joined';
import { endOf, isAhead, timesOf } from '@/domain/time/cells';
import type { StudySession } from '@/domain/time/schema';
import { minutesIn, type Studied } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';

import { SessionSheet } from './session-sheet';
import { useShownDay } from './use-shown-day';
import { useStudied } from './use-studied';

// A note can run to pages: its row shows the start of the first line.
const BEYOND_PREVIEW = /^(.{60}|.*(?=[\r\n]))[^]+/u;

interface RowProps extends Studied {
  onEdit: (session: StudySession) => void;
}

const SessionRow = memo(function SessionRow({ session, onEdit, ...span }: RowProps): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const ahead = isAhead(endOf(span) - 1, toInstant(useMinute()));
  const { subjectId, nodeId, note } = session;
  const subject = useData((data) => rowById(data.subjects, subjectId));
  const topic = useData((data) => rowById(data.progressNodes, nodeId));
  if (!subject) return null;
  return (
    <ListRow
      leading={<Swatch colour={subject.colour} />}
      title={topic ? `${subject.name} · ${topic.title}` : subject.name}
      detail={joined([
        timesOf(span).join('–'),
        ahead && t('timer.ahead'),
        note?.replace(BEYOND_PREVIEW, '$1…'),
      ])}
      trailing={<Text variant="label">{formats.duration(minutesIn([span]))}</Text>}
      onPress={() => onEdit(session)}
    />
  );
});

interface RowsProps extends Pick<RowProps, 'onEdit'> {
  studied: readonly Studied[];
}

const SessionRows = memo(function SessionRows({ studied, onEdit }: RowsProps): ReactElement {
  const t = useT();
  if (studied.length === 0) return <Text tone="muted">{t('timer.sessions.empty')}</Text>;
  return (
    <RuledList>
      {studied.map((part) => (
        <SessionRow key={part.session.id} {...part} onEdit={onEdit} />
      ))}
    </RuledList>
  );
});

/** The day's sessions: the grid in words, and the way to edit them. */
export function SessionList(): ReactElement {
  const t = useT();
  const [day] = useShownDay();
  // On a phone the list lies below the screen's edge, so the grid is drawn first.
  const studied = useDeferredValue<readonly Studied[] | null>(useStudied(day), null);
  const [open, setOpen] = useState<StudySession | 'new' | null>(null);

  return (
    <Section
      title={t('timer.sessions.title')}
      action={<Button small icon={Plus} label={t('timer.sessions.enter')} onPress={() => setOpen('new')} />}
    >
      {studied && <SessionRows studied={studied} onEdit={setOpen} />}
      {open && (
        <SessionSheet day={day} session={open === 'new' ? undefined : open} onClose={() => setOpen(null)} />
      )}
    </Section>
  );
}
