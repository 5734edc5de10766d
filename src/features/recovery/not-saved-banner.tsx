import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { ExportButton } from '@/parts/backup/export-button';
import { useAskBeforeUnload } from '@/platform/leaving';
import { ownData } from '@/store/planner';
import { save, useSaveFailed } from '@/store/saving';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Column } from '@/ui/layout';
import { space, themedStyles } from '@/ui/theme';

/** Stays over every screen for as long as the disk is behind what the student sees. */
export function NotSavedBanner(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const failed = useSaveFailed();
  useAskBeforeUnload(failed);
  if (!failed) return null;

  return (
    <Column role="region" aria-label={t('settings.notSaved.title')} style={styles.banner}>
      <Callout status="bad" text={t('settings.notSaved.text')}>
        <Button
          small
          kind="primary"
          label={t('settings.notSaved.retry')}
          onPress={() => void save(ownData())}
        />
        <ExportButton small label={t('settings.notSaved.export')} />
      </Callout>
    </Column>
  );
}

const useStyles = themedStyles(() => ({
  banner: { alignSelf: 'center', width: '100%', maxWidth: 720, padding: space.sm },
}));
