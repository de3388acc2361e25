import { z } from 'zod';

import { buildSungrowError } from '@test/servers/sungrowResponses';

import { assertWithinQuota, parseResultData } from './envelope';

describe.each([
  [
    'auth',
    'E00000 E00001 E00002 E00003 E900 E902 E905 E906 E912 E914 E918 E919',
  ],
  ['rate_limited', 'E901 E903 E916 E998 E999'],
  ['clock_skew', 'E913'],
  ['unreachable', '-1 000 011 E997'],
  [
    'invalid_response',
    '001 002 003 009 010 E904 E907 E908 E909 E910 E911 E994 E995 E996',
  ],
])('error kind %s', (kind, codes) => {
  it.each(codes.split(' '))('is thrown for result code %s', code => {
    expect(() =>
      parseResultData(z.unknown(), buildSungrowError(code), 'login'),
    ).toThrow(expect.objectContaining({ kind }));
  });
});

it('puts the message and the result code in providerMessage', () => {
  const body = buildSungrowError('E00000', 'er_invalid_appkey');

  expect(() => parseResultData(z.unknown(), body, 'login')).toThrow(
    expect.objectContaining({ providerMessage: 'er_invalid_appkey (E00000)' }),
  );
});

it('delays requests until the next hour when the hourly quota is exhausted', () => {
  const nowMs = Date.parse('2026-06-15T11:50:00Z');

  expect(() => assertWithinQuota(buildSungrowError('E999'), nowMs)).toThrow(
    expect.objectContaining({ retryAfterMs: 600_000 }),
  );
});
