import { type ReactElement, useState } from 'react';

import type { OutlineRow } from '@/domain/progress/add-nodes';
import { useT } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

const INDENT = 14;

function PreviewLine({ item, depth }: OutlineRow): ReactElement {
  const t = useT();
  const exists = item.existingId !== undefined;
  return (
    <Row wrap style={{ paddingLeft: depth * INDENT }}>
      <Text variant={item.children.length > 0 ? 'strong' : 'body'} tone={exists ? 'muted' : 'ink'}>
        {item.title}
      </Text>
      {exists && <Badge label={t('progress.add.alreadyThere')} />}
    </Row>
  );
}

/** The start and the last line, with the rest on request, so that typing above it stays quick. */
export function OutlinePreview({
  rows,
  brief,
}: {
  rows: readonly OutlineRow[];
  brief: boolean;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [more, setMore] = useState(0);
  const head = rows.slice(0, -1).slice(0, (brief ? 2 : 30) + more);
  const hidden = rows.length - head.length - 1;
  const last = rows.at(-1);
  return (
    <Field label={t('progress.add.preview')}>
      <Column gap="xs" style={styles.paper}>
        {head.map((row, index) => (
          <PreviewLine key={index} {...row} />
        ))}
        {hidden > 0 && (
          <Button
            small
            label={t('progress.picker.more', { count: hidden })}
            onPress={() => setMore(more + 200)}
          />
        )}
        {last && <PreviewLine {...last} />}
      </Column>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: { padding: space.md, borderRadius: radius.control, backgroundColor: colours.ground },
}));
