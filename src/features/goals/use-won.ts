import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';

export function useWon(): (amount: number) => string {
  const t = useT();
  const formats = useFormats();
  return (amount) => t('goals.won', { amount: formats.number(amount) });
}
