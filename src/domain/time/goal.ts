import type { Change } from '../data/change';
import { readNumber } from '../numbers';
import { Problem } from '../problem';
import { changeSettings } from '../settings/settings';
import { BLOCK_MINUTES, DAY_MINUTES } from './schema';

/** Sets the daily goal from typed hours and minutes. Either may be empty, and none at all means no goal. */
export function setDailyGoal(typed: { hours: string; minutes: string }): Change {
  return (data, context) => {
    const hours = readNumber(typed.hours.replace(/시간|h/i, '')) ?? 0;
    const minutes = readNumber(typed.minutes) ?? 0;
    if (Number.isNaN(hours)) return new Problem('notANumber', 'hours');
    if (Number.isNaN(minutes)) return new Problem('notANumber', 'minutes');
    const total = Math.round(hours * 60 + minutes);
    const possible =
      hours >= 0 && minutes >= 0 && (total === 0 || (total >= BLOCK_MINUTES && total <= DAY_MINUTES));
    return possible
      ? changeSettings({ dailyGoalMinutes: total || null })(data, context)
      : new Problem('badGoal', 'hours');
  };
}
