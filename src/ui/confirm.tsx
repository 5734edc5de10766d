import type { ReactElement, ReactNode } from 'react';

import { useT } from '@/i18n';

import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `primary` where confirming loses nothing. */
  kind?: 'danger' | 'primary';
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before something is lost. `Alert.alert` is no use here, since it does nothing on the web. */
export function Confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  kind = 'danger',
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const t = useT();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Row wrap>
          <Button grow label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button grow kind={kind} label={confirmLabel} onPress={onConfirm} />
        </Row>
      }
    >
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
