export function readParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

export function readChoiceParameter<Option extends string>(
  name: string,
  options: readonly Option[],
): Option | null {
  const value = readParameter(name);
  if (value === null) return null;

  const option = options.find(candidate => candidate === value);
  if (option === undefined) {
    throw new RangeError(
      `Query parameter "${name}" must be one of ${options.join(', ')}; received "${value}"`,
    );
  }
  return option;
}

/** Does not reload the page. Null removes the parameter. */
export function writeParameter(name: string, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(history.state, '', url);
}
