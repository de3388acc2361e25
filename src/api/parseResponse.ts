import type { z } from 'zod';

import { ProviderError } from './ProviderError';

const MAX_MESSAGE_LENGTH = 200;
const MARKUP_PATTERN = /<[a-z!?/]/i;

export function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the body, which can hold personal data.
    throw new ProviderError(
      'invalid_response',
      `Response body of ${text.length} characters is not valid JSON`,
    );
  }
}

/** The error names the first invalid field, but never its value. */
export function parseWithSchema<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  description: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [summary] = result.error.issues.map(
    ({ code, path }) => `${code} at "${path.join('.')}"`,
  );
  throw new ProviderError(
    'invalid_response',
    `Invalid ${description}: ${summary}`,
  );
}

/**
 * Returns a service's message as one line of bounded length, or undefined when
 * `message` is not a string, is blank or contains markup.
 */
export function sanitizeProviderMessage(message: unknown): string | undefined {
  if (typeof message !== 'string' || MARKUP_PATTERN.test(message)) {
    return undefined;
  }
  const line = message.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  if (line === '') return undefined;
  return line.length > MAX_MESSAGE_LENGTH
    ? `${line.slice(0, MAX_MESSAGE_LENGTH - 1)}…`
    : line;
}
