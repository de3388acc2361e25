import { z } from 'zod';

import {
  parseJsonText,
  parseWithSchema,
  sanitizeProviderMessage,
} from './parseResponse';

it('does not quote a body that is not JSON', () => {
  expect(() => parseJsonText('{"email":"ann@')).toThrow(
    /^Response body of 14 characters is not valid JSON$/,
  );
});

it('names an invalid field without its value', () => {
  const schema = z.object({ owner: z.object({ age: z.number() }) });

  expect(() =>
    parseWithSchema(schema, { owner: { age: 'private' } }, 'plant'),
  ).toThrow(/^Invalid plant: invalid_type at "owner.age"$/);
});

describe('sanitizeProviderMessage', () => {
  it('joins lines', () => {
    expect(sanitizeProviderMessage(' 系统繁忙\r\n try later ')).toBe(
      '系统繁忙 try later',
    );
  });

  it('truncates to 200 characters', () => {
    expect(sanitizeProviderMessage('x'.repeat(500))).toHaveLength(200);
  });

  it.each(['<h1>Bad Gateway</h1>', ' ', null, 502])('discards %p', message => {
    expect(sanitizeProviderMessage(message)).toBeUndefined();
  });
});
