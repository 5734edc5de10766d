// Loaded on the first export, so that the calendar library stays out of the Goals tab's code.
import '@/platform/crypto-global';

export { calendarFile } from '@/domain/season/calendar-file';
