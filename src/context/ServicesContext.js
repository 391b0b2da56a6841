import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/**
 * Read a service's state with zustand's `useStore(service.store, selector)`.
 *
 * @returns {ReturnType<typeof import('../createServices.js').createServices>}
 */
export function useServices() {
  return useContext(ServicesContext);
}
