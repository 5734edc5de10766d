import { i18n } from '@/i18n';
import { showNotice } from '@/store/notice';

/** A phone may have no browser to hand a link to. */
export function openOrTell(opening: Promise<void>): void {
  opening.catch(() => showNotice(i18n.t('common.notOpened'), 'refusal'));
}
