// Gives any component the services that the entry handed in.
import { createContext, use } from 'react';
import type { AppServices } from '../services';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app above it');
  return services;
}
