import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { leaveSample, useIsSample } from '@/store/planner';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

export function SampleBanner(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  if (!useIsSample()) return null;
  return (
    <Row spread style={styles.strip}>
      <Text role="status" variant="label">
        {t('help.sample.banner')}
      </Text>
      <Button small kind="quiet" label={t('help.sample.leave')} onPress={leaveSample} style={styles.leave} />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { paddingLeft: space.lg, paddingRight: space.sm, backgroundColor: colours.accentSoft },
  leave: { flexShrink: 0 },
}));
