import type { RegnalApp } from '@regnal/core';
import { createContext, useContext } from 'react';

import type { AppServices } from '../services/app-services';

export const AppContext = createContext<{ services: AppServices; app: RegnalApp } | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider.');
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useApp(): RegnalApp {
  return useAppContext().app;
}
