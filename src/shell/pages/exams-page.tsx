import type { ReactElement } from 'react';

import { ExamsScreen } from '@/features/exams/exams-screen';
import { PasteScoresButton } from '@/features/sheets/paste-scores-button';

export default function ExamsPage(): ReactElement {
  return <ExamsScreen pasteButton={<PasteScoresButton />} />;
}
