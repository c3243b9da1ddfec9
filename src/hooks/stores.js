import {createContext, useContext} from 'react';
import {getLocalDate} from '../domain/time';

export const RootStoreContext = createContext(null);
export const BusinessStoreContext = createContext(null);

export function useRootStore() {
  return useContext(RootStoreContext);
}

/** Available on every screen of a user who has a business. */
export function useBusinessStore() {
  return useContext(BusinessStoreContext);
}

export function useServices() {
  return useRootStore().services;
}

/** Returns today's local date by the corrected clock. */
export function useToday() {
  return getLocalDate(useRootStore().clock.getCurrentTime());
}
