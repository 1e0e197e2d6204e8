import { systemSettings } from '../../../src/device/native/systemSettings';

test('reads the time zone anew on each call', () => {
  const newYork = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/New_York',
  });
  const denver = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Denver',
  });
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValueOnce(newYork)
    .mockReturnValueOnce(denver);
  expect(systemSettings.getTimeZone()).toBe('America/New_York');
  expect(systemSettings.getTimeZone()).toBe('America/Denver');
});
