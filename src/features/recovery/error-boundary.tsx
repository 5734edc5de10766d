import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';

import { useT } from '@/i18n';
import { ExportButton } from '@/parts/backup/export-button';
import { useStartState } from '@/store/start';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

import { MessagePage } from './message-page';

interface Props {
  /** A way off a screen that has no tab bar under it. */
  onBack?: () => void;
  children: ReactNode;
}

interface CrashProps extends Pick<Props, 'onBack'> {
  cause: string;
  onRetry: () => void;
}

// In the start-up bundle with its export, since code that fails to load is one cause of a crash.
function CrashPage({ cause, onRetry, onBack }: CrashProps): ReactElement {
  const t = useT();
  const loaded = useStartState() === 'ready';
  return (
    <MessagePage icon={TriangleAlert} title={t('settings.crash.title')} message={t('settings.crash.message')}>
      <Column gap="sm">
        <Button kind="primary" label={t('settings.tryAgain')} onPress={onRetry} />
        {loaded && <ExportButton />}
        {onBack && <Button kind="quiet" label={t('common.back')} onPress={onBack} />}
      </Column>
      <Text selectable variant="caption" tone="muted">
        {cause}
      </Text>
    </MessagePage>
  );
}

export class ErrorBoundary extends Component<Props, { cause: string | null }> {
  override state: { cause: string | null } = { cause: null };

  static getDerivedStateFromError(error: unknown): { cause: string } {
    return { cause: String(error) };
  }

  override render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <CrashPage cause={cause} onBack={this.props.onBack} onRetry={() => this.setState({ cause: null })} />
    );
  }
}
