import type { Context } from 'react';
import { use } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null)
    throw new Error(`The component has no ${providerName} ancestor`);
  return value;
}
