import type { ReactElement, ReactNode } from 'react';

import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';

export function ExamsScreen({ pasteButton }: { pasteButton: ReactNode }): ReactElement {
  return <Screen title={useT()('exams.title')}>{pasteButton}</Screen>;
}
