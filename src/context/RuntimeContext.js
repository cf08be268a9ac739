import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return use(RuntimeContext);
}

/** Returns the adapters that the entry point handed to `createRuntime`. */
export function useServices() {
  return useRuntime().services;
}
