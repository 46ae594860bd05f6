import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import { startSync } from '../sync/startSync';

/** Sends queued uploads and deletion requests for as long as the app runs. */
export function useSync(): void {
  const services = useServices();
  const stores = useStores();
  useEffect(() => startSync(services, stores), [services, stores]);
}
