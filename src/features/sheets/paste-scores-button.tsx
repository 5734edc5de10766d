import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { lazy, type ReactElement, startTransition, Suspense, useState } from 'react';

import { useT } from '@/i18n';
import { Button } from '@/ui/button';

const PasteSheet = lazy(() => import('./paste-sheet'));

export function PasteScoresButton(): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        icon={ClipboardPaste}
        label={t('sheets.paste.button')}
        onPress={() => startTransition(() => setOpen(true))}
      />
      <Suspense>{open && <PasteSheet onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
