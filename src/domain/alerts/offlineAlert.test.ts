import { buildInverterLink } from '@test/builders';
import { buildSiteSnapshot, getSiteTimeMs } from '@test/buildSiteSnapshot';

import { planOfflineAlert } from './offlineAlert';

function hasAlert(overrides) {
  return planOfflineAlert(buildSiteSnapshot(overrides)).length === 1;
}

it.each([
  ['11:01', false],
  ['11:00', true],
])('at 13:00, a newest reading from %s alerts: %s', (time, expected) => {
  expect(hasAlert({ lastReadingMs: getSiteTimeMs(time) })).toBe(expected);
});

// The sun rises at 05:13.
it.each([
  ['07:00', false],
  ['07:30', true],
])(
  'after a night without readings, a fetch at %s alerts: %s',
  (time, expected) => {
    const lastReadingMs = getSiteTimeMs('21:20', '2026-06-14');

    expect(hasAlert({ lastReadingMs, nowMs: getSiteTimeMs(time) })).toBe(
      expected,
    );
  },
);

it.each(['offline', 'auth_failed', 'untested'])(
  'does not alert for the link status %s',
  status => {
    const link = buildInverterLink({ status });

    expect(hasAlert({ link, lastReadingMs: getSiteTimeMs('08:00') })).toBe(
      false,
    );
  },
);

it('does not alert from a fetch that is an hour old', () => {
  const link = buildInverterLink({ lastSyncAt: '2026-06-15T10:00:00.000Z' });

  expect(hasAlert({ link, lastReadingMs: getSiteTimeMs('08:00') })).toBe(false);
});
