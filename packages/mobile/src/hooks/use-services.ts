import type { RegnalApp } from '@regnal/core';
import { createContext, useContext } from 'react';

import type { AppServices } from '../services/app-services';

interface AppContextValue {
  services: AppServices;
  app: RegnalApp;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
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
