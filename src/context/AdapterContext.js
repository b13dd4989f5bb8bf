import { createContext, useContext } from 'react';

export const AdapterContext = createContext(null);

export function useAdapters() {
  return useContext(AdapterContext);
}
