import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';

import { rowById } from '@/domain/data/table';
import type { Day } from '@/domain/day';
import { timesOf } from '@/domain/time/cells';
import type { StudySession } from '@/domain/time/schema';
import { minutesIn, type Studied } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';

import { SessionSheet } from './session-sheet';
import { useStudied } from './use-studied';

// A note can run to pages: its row shows the start of the first line.
const BEYOND_PREVIEW = /^(.{60}|.*(?=[\r\n]))[^]+/u;

function SessionRow({ part, onPress }: { part: Studied; onPress: () => void }): ReactElement | null {
  const formats = useFormats();
  const { subjectId, nodeId, note } = part.session;
  const subject = useData((data) => rowById(data.subjects, subjectId));
  const topic = useData((data) => rowById(data.progressNodes, nodeId));
  if (!subject) return null;
  return (
    <ListRow
      leading={<Swatch colour={subject.colour} />}
      title={topic ? `${subject.name} · ${topic.title}` : subject.name}
      detail={[timesOf(part).join('–'), note?.replace(BEYOND_PREVIEW, '$1…')].filter(Boolean).join(' · ')}
      trailing={<Text variant="label">{formats.duration(minutesIn([part]))}</Text>}
      onPress={onPress}
    />
  );
}

/** The day's sessions: the grid in words, and the way to edit them. */
export const SessionList = memo(function SessionList({ day }: { day: Day }): ReactElement {
  const t = useT();
  const studied = useStudied(day);
  const [open, setOpen] = useState<{ session?: StudySession } | null>(null);

  return (
    <Section
      title={t('timer.sessions.title')}
      action={<Button small icon={Plus} label={t('timer.sessions.enter')} onPress={() => setOpen({})} />}
    >
      {studied.length === 0 ? (
        <Text tone="muted">{t('timer.sessions.empty')}</Text>
      ) : (
        <RuledList>
          {studied.map((part) => (
            <SessionRow
              key={part.session.id}
              part={part}
              onPress={() => setOpen({ session: part.session })}
            />
          ))}
        </RuledList>
      )}
      {open && <SessionSheet day={day} session={open.session} onClose={() => setOpen(null)} />}
    </Section>
  );
});
