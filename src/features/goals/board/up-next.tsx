import { type ReactElement, useState } from 'react';

import type { SeasonEvent } from '@/domain/season/events';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Button } from '@/ui/button';
import { Column, Row, RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Highlight, Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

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
  const [showingAll, setShowingAll] = useState(false);
  const [first, ...following] = showingAll ? events : events.slice(0, SHOWN_AT_FIRST);
  if (!first) return null;

  const open = ({ target }: SeasonEvent): void => navigation.navigate('school', { targetId: target.id });
  const detailOf = (event: SeasonEvent): string => {
    const { name, when } = words.due(event, now);
    return `${name} · ${when}`;
  };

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
              {nameOf(first.target)} · {words.due(first, now).name}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {words.due(first, now).when}
          </Text>
        </Touchable>
        {following.map((event) => (
          <ListRow
            key={event.key}
            title={nameOf(event.target)}
            detail={detailOf(event)}
            leading={<Swatch colour={event.target.themeColor} />}
            trailing={<CountdownText dated={event} now={now} />}
            onPress={() => open(event)}
          />
        ))}
        {events.length > SHOWN_AT_FIRST && (
          <Button
            small
            kind="quiet"
            aria-expanded={showingAll}
            label={
              showingAll ? t('goals.season.showFewer') : t('goals.season.showAll', { count: events.length })
            }
            onPress={() => setShowingAll(!showingAll)}
          />
        )}
      </RuledList>
    </Column>
  );
}

const useStyles = themedStyles(() => ({ first: { gap: space.xs, paddingVertical: space.md } }));
