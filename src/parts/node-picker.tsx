import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { isLeaf, nodesAt, pathOf } from '@/domain/progress/tree';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Chip, ChipGroup } from '@/ui/chips';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const CHIPS_AT_FIRST = 20;

interface Props {
  subjectId: string | null;
  value: string | null;
  onChange: (nodeId: string | null) => void;
  /** Parents only open, and cannot be chosen. */
  leavesOnly?: boolean;
  /** A node that is not on offer, nor is anything under it. */
  except?: string;
}

/** Chips for one level of a subject's tree at a time. A second tap on a chosen chip takes it back. */
export function NodePicker({ subjectId, value, onChange, leavesOnly, except }: Props): ReactElement | null {
  const t = useT();
  const nodes = useData((data) => data.progressNodes);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [shown, setShown] = useState(CHIPS_AT_FIRST);
  if (subjectId === null) return null;

  const path = pathOf(nodes, value ?? openedId).filter((node) => node.subjectId === subjectId);
  const parents = path.filter((node) => !isLeaf(nodes, node));
  const parentId = parents.at(-1)?.id ?? null;
  const level = nodesAt(nodes, { subjectId, parentId }).filter(({ id }) => id !== except);
  const offered = level.filter(({ id }, index) => index < shown || id === value);

  const choose = (id: string | null): void => {
    const onlyOpens = leavesOnly && nodesAt(nodes, { subjectId, parentId: id }).length > 0;
    setOpenedId(onlyOpens ? id : null);
    onChange(onlyOpens ? null : id);
  };

  if (parents.length === 0 && level.length === 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('progress.picker.empty')}
      </Text>
    );
  }
  return (
    <Column gap="none">
      {parents.length > 0 && (
        <Row wrap gap="xs">
          {parents.map((node) => (
            <Chip
              key={node.id}
              role="checkbox"
              selected
              icon={X}
              label={node.title}
              onPress={() => choose(node.parentId)}
            />
          ))}
        </Row>
      )}
      <ChipGroup
        label={parents.at(-1)?.title ?? t('progress.picker.label')}
        options={offered.map(({ id, title }) => ({ value: id, label: title }))}
        value={value}
        onChange={(id) => choose(id === value ? parentId : id)}
      >
        {offered.length < level.length && (
          <Chip
            label={t('progress.picker.more', { count: level.length - offered.length })}
            onPress={() => setShown(shown * 4)}
          />
        )}
      </ChipGroup>
    </Column>
  );
}
