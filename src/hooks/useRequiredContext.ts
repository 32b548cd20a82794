import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(context: Context<Value>): NonNullable<Value> {
  const value = useContext(context);
  if (value === null || value === undefined)
    throw new Error('Context value is missing: the component is outside its provider.');
  return value;
}
