import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, Weekday } from 'expo-localization';

import { device } from './device';

jest.mock('expo-crypto', () =>
  jest.requireActual('@test/nativeModules/crypto'),
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual<object>('expo-localization'),
  getCalendars: jest.fn(),
}));

it.each([
  ['Sunday', 7, Weekday.SUNDAY],
  ['Monday', 1, Weekday.MONDAY],
  ['Saturday', 6, Weekday.SATURDAY],
  ['null', 1, null],
])('maps the first weekday %s to %i', (_, expectedWeekday, firstWeekday) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([
      { calendar: null, timeZone: null, uses24hourClock: true, firstWeekday },
    ]);

  expect(device.getLocale().firstWeekday).toBe(expectedWeekday);
});

it('releases only its own keep-awake lock', () => {
  const releaseFirstLock = device.keepScreenAwake();
  device.keepScreenAwake();
  const [firstTag, secondTag] = jest
    .mocked(activateKeepAwakeAsync)
    .mock.calls.flat();

  releaseFirstLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});
