import { IANAZone } from 'luxon';

import { listTimeZoneOptions } from './timeZoneOptions';

function listNames(selectedName = '') {
  return listTimeZoneOptions(selectedName).map(option => option.value);
}

it.each(['Europe/Berlin', 'Europe/Amsterdam', 'Europe/Kyiv', 'Africa/Asmara'])(
  'lists the current name %s',
  name => {
    expect(listNames()).toContain(name);
  },
);

it.each(['Africa/Asmera', 'Asia/Calcutta', 'Europe/Kiev', 'US/Eastern'])(
  'omits the obsolete alias %s',
  name => {
    expect(listNames()).not.toContain(name);
  },
);

it('lists an obsolete alias while it is selected', () => {
  expect(listNames('Asia/Calcutta')).toContain('Asia/Calcutta');
});

it('lists Europe/Kiev on a device that does not support Europe/Kyiv', () => {
  const isValidZone = jest
    .spyOn(IANAZone, 'isValidZone')
    .mockImplementation(name => name !== 'Europe/Kyiv');

  const names = listNames();
  isValidZone.mockRestore();

  expect(names).toContain('Europe/Kiev');
});
