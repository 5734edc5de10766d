import type { ReactElement } from 'react';

import type { SeasonEvent } from '@/domain/season/events';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Column, Row, RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Highlight, Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { usePaged } from '@/ui/use-paged';

import { CountdownText } from '../countdown-text';
import { useDateWords } from '../use-date-words';
import { useTargetName } from '../use-target-name';

const SHOWN_AT_FIRST = 3;

/** The most pressing event as the screen's answer, and those that follow it. */
export function UpNext({
  events,
  now,
}: {
  events: readonly SeasonEvent[];
  now: number;
}): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const words = useDateWords();
  const nameOf = useTargetName();
  const navigation = useAppNavigation();
  const [[first, ...following], more] = usePaged(events, SHOWN_AT_FIRST);
  if (!first) return null;

  const open = ({ target }: SeasonEvent): void => navigation.navigate('school', { targetId: target.id });

  return (
    <Column gap="none" role="region" aria-label={t('goals.season.dueNext')}>
      <RuledList>
        <Touchable onPress={() => open(first)} style={styles.first}>
          <Text variant="label" tone="muted">
            {t('goals.season.dueNext')}
          </Text>
          <Highlight>{words.countdown(first, now)}</Highlight>
          <Row>
            <Swatch colour={first.target.themeColor} />
            <Text variant="strong">
              {nameOf(first.target)} · {words.dueName(first, now)}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {joined([words.dueWhen(first, now), words.untimed(first, now)], '\n')}
          </Text>
        </Touchable>
        {following.map((event) => (
          <ListRow
            key={event.key}
            title={nameOf(event.target)}
            detail={`${words.dueName(event, now)} · ${words.dueWhen(event, now)}`}
            leading={<Swatch colour={event.target.themeColor} />}
            trailing={<CountdownText dated={event} now={now} />}
            onPress={() => open(event)}
          />
        ))}
        {more}
      </RuledList>
    </Column>
  );
}

const useStyles = themedStyles(() => ({ first: { gap: space.xs, paddingVertical: space.md } }));
