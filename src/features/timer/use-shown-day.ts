import { type Day, isDay } from '@/domain/day';
import { useAppNavigation, useParams } from '@/parts/routes';
import { useToday } from '@/store/use-clock';

/** The day on the timer screen, kept in its address. With none there, it follows today across midnight. */
export function useShownDay(): [day: Day, show: (day?: Day) => void] {
  const navigation = useAppNavigation();
  const today = useToday();
  // The day can come from a link, so it may be anything.
  const asked = useParams<'timer'>()?.day;
  const day = asked !== undefined && isDay(asked) ? asked : today;
  const show = (shown = today): void => {
    if (shown !== day) navigation.setParams({ day: shown === today ? undefined : shown });
  };
  return [day, show];
}
