import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement, use } from 'react';

import { overallTally, percentOf } from '@/domain/progress/roll-up';
import { activeSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Ring } from '@/ui/charts/ring';
import { Icon } from '@/ui/icon';
import { Card, Column, Row, Rule } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { OpenSheetContext } from './open-sheet';

function OverallFigures(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const nodes = useData((data) => data.progressNodes);
  const tally = overallTally(nodes, useData(activeSubjects));
  const percent = percentOf(tally);
  return (
    <Row gap="lg" style={styles.figures}>
      <Column gap="none" grow>
        <Text variant="label" tone="muted">
          {t('progress.overall')}
        </Text>
        <Row wrap gap="none" style={styles.answer}>
          <Highlight>{t('progress.percent', { percent })}</Highlight>
          <Text variant="caption" tone="muted" style={styles.count}>
            {t('progress.overallCount', { done: tally.done, total: tally.total })}
          </Text>
        </Row>
        <Text variant="caption" tone="muted">
          {t('progress.overallBasis')}
        </Text>
      </Column>
      <Ring label={t('progress.overall')} percent={percent} />
    </Row>
  );
}

export const Overview = memo(function Overview(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  const hasInsights = useData((data) => data.progressNodes.size > 0 || data.mistakes.size > 0);
  // A wide window has them beside the tree.
  const wide = useIsWide();
  return (
    <Card gap="none" style={styles.card}>
      <OverallFigures />
      {hasInsights && !wide && (
        <>
          <Rule />
          <ListRow
            title={t('progress.insights')}
            leading={<Icon glyph={TrendingUp} />}
            onPress={() => openSheet({ kind: 'insights' })}
          />
        </>
      )}
    </Card>
  );
});

const useStyles = themedStyles(() => ({
  card: { paddingBottom: 0 },
  answer: { alignItems: 'flex-end', columnGap: space.md },
  count: { paddingBottom: 6 },
  figures: { paddingBottom: space.lg },
}));
