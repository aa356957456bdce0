import { createContext, use } from 'react';

/** Creates a context and a hook that throws when the context has no provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
