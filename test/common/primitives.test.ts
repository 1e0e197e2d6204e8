import { timeZoneSchema } from '@curbnote/common';

afterEach(() => jest.restoreAllMocks());

describe('timeZoneSchema', () => {
  test.each(['UTC', 'US/Pacific', 'Etc/GMT+8', 'America/Indiana/Knox'])(
    'accepts %s',
    timeZone => {
      expect(timeZoneSchema.parse(timeZone)).toBe(timeZone);
    },
  );

  test.each(['', 'Mars/Olympus', '+05:30', 'UTC\0'])(
    'rejects %j every time',
    timeZone => {
      expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
      expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
    },
  );

  test('checks a valid time zone with Intl once, in any letter case', () => {
    const intlCheck = jest.spyOn(Date.prototype, 'toLocaleDateString');

    timeZoneSchema.parse('America/Denver');
    timeZoneSchema.parse('america/denver');

    expect(intlCheck).toHaveBeenCalledTimes(1);
  });
});
