import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';

export default function ResolveScreen(): ReactElement {
  return <Screen title={useT()('mistakes.title')} />;
}
