import type { Problem } from '@/domain/problem';

import { i18n } from '.';

export function problemText({ code, params }: Problem): string {
  return i18n.t(`problems.${code}`, { replace: params });
}
