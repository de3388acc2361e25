import { z } from 'zod';

const MAX_VALUE_LENGTH = 60;

export type FieldPath = PropertyKey[];

type FieldProblemKind =
  | 'invalid_value'
  | 'missing_value'
  | 'duplicate'
  | 'unknown_site'
  | 'outside_date';

export type BackupProblem =
  | { kind: 'empty' | 'too_large' | 'unreadable' | 'truncated' | 'foreign' }
  | { kind: 'unsupported_version'; appVersion: string }
  | { kind: FieldProblemKind; field: string; value: string };

/** The reason why a file is not a valid backup. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Invalid backup: ${JSON.stringify(problem)}`);
    this.name = 'BackupError';
  }
}

export function createFieldError(
  kind: FieldProblemKind,
  path: FieldPath,
  value: unknown,
): BackupError {
  const text = JSON.stringify(value ?? null);
  return new BackupError({
    kind,
    field: z.core.toDotPath(path),
    value:
      text.length > MAX_VALUE_LENGTH
        ? `${text.slice(0, MAX_VALUE_LENGTH)}…`
        : text,
  });
}

function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null
    ? Reflect.get(value, key)
    : undefined;
}

/** Throws a `BackupError` for the first issue. `path` locates `input` in the file. */
export function parseField<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  path: FieldPath,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issuePath = result.error.issues[0]?.path ?? [];
  const value = issuePath.reduce(getProperty, input);
  throw createFieldError(
    value === undefined ? 'missing_value' : 'invalid_value',
    [...path, ...issuePath],
    value,
  );
}
