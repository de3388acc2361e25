import * as fc from 'fast-check';

type JsonPath = string[];

/** `undefined` deletes an object member and sets an array element to null. */
const replacementArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, -1, 1e308, -1e308, [], {}),
  fc.constantFrom('', ' ', '--', '-5', '1e999', 'NaN', 'constructor', '<p>'),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.integer().map(String),
  fc.jsonValue({ maxDepth: 1 }),
);

function listPaths(value: unknown): JsonPath[] {
  if (typeof value !== 'object' || value === null) return [[]];
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listPaths(child).map(path => [key, ...path]),
  );
  return [[], ...childPaths];
}

function replaceValue(
  value: unknown,
  [key, ...remainingPath]: JsonPath,
  replacement: unknown,
): unknown {
  if (key === undefined) return replacement;
  // An earlier mutation can have removed this part of the path.
  if (typeof value !== 'object' || value === null) return value;

  const child = replaceValue(
    Reflect.get(value, key),
    remainingPath,
    replacement,
  );
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: child });
}

/** Generates copies of `original` with 1 to 3 values replaced or deleted. */
export function mutateJson(original: unknown): fc.Arbitrary<unknown> {
  const mutationArbitrary = fc.tuple(
    fc.constantFrom(...listPaths(original)),
    replacementArbitrary,
  );
  return fc
    .array(mutationArbitrary, { minLength: 1, maxLength: 3 })
    .map(mutations => {
      const mutated = mutations.reduce(
        (value, [path, replacement]) => replaceValue(value, path, replacement),
        original,
      );
      return JSON.parse(JSON.stringify(mutated ?? null));
    });
}
