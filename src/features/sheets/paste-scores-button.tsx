import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';

import { useT } from '@/i18n';
import { Button } from '@/ui/button';
import { onDemand } from '@/ui/on-demand';

const PasteSheet = onDemand(() => import('./paste-sheet'));

export function PasteScoresButton(): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button small icon={ClipboardPaste} label={t('sheets.paste.button')} onPress={() => setOpen(true)} />
      {open && <PasteSheet onClose={() => setOpen(false)} />}
    </>
  );
}
