import { createContext, useContext, useEffect, type ReactNode } from 'react';

import type { Services } from '@/services/services';

import type { Stores } from './createStores';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ stores, children }: { stores: Stores; children: ReactNode }) {
  useEffect(() => {
    void stores.start();
    return stores.stop;
  }, [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('StoresProvider is missing above this component.');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
