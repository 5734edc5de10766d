import { toInstant, wallDay, wallTime } from '@/domain/instant';
import { useFormats } from '@/i18n/formats';

/** Writes epoch milliseconds as the device's day and time. */
export function useMomentText(): (epochMs: number) => string {
  const formats = useFormats();
  return (epochMs) => {
    const instant = toInstant(epochMs);
    return `${formats.fullDay(wallDay(instant))} ${wallTime(instant)}`;
  };
}
