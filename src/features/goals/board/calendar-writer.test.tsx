import { allTargets } from '@/domain/targets/list';
import { seasonEvents } from '@/domain/season/events';
import { dataWith, NOW } from '@tests/support/data';
import { SEASON_TARGETS } from '@tests/support/season';

test('the calendar is written on an engine that has no global crypto, as Hermes has none', async () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
  Reflect.deleteProperty(globalThis, 'crypto');
  expect(globalThis.crypto).toBeUndefined();
  try {
    const { calendarFile } = await import('./calendar-writer');
    const events = seasonEvents(allTargets(dataWith({ targetSchools: SEASON_TARGETS })), []);
    const wordsOf = () => ({ summary: '원서접수', description: '', location: null });
    expect(calendarFile('편입', events, wordsOf, Date.parse(NOW)).match(/BEGIN:VEVENT/g)).toHaveLength(
      events.length,
    );
  } finally {
    Object.defineProperty(globalThis, 'crypto', original);
  }
});
