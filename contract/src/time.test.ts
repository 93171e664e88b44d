import { afterEach, expect, test, vi } from 'vitest';
import { wallClock } from './time';

afterEach(() => void vi.restoreAllMocks());

/** The module as it runs on a phone whose time zone data lacks this name. Hermes throws there, as this does. */
async function onPhoneWithout(missing) {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === missing) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, { ...options, timeZone: options?.timeZone ?? 'Asia/Seoul' });
  });
  vi.resetModules();
  return import('./time');
}

test.each(['Europe/Kyiv', 'America/Nuuk', 'America/Ciudad_Juarez', 'Asia/Yangon', 'Asia/Kolkata'])(
  'a phone without %s still shows its time on every day of the year',
  async (zone) => {
    const days = Array.from({ length: 365 }, (_, day) => Date.UTC(2027, 0, 1 + day, 12));
    const expected = days.map((at) => wallClock(at, zone));
    const phone = await onPhoneWithout(zone);
    expect(days.map((at) => phone.wallClock(at, zone))).toEqual(expected);
  },
);

test("a missing zone with no equivalent gives the phone's own time", async () => {
  const phone = await onPhoneWithout('Asia/Newly_Named');
  expect(phone.wallClock('2027-01-09T10:00Z', 'Asia/Newly_Named')).toBe('2027-01-09T19:00');
});
