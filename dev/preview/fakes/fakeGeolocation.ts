import type { GeolocationAdapter } from '@cinque/mobile/adapters/geolocation';

import { requestPermission, usePermissionStore } from '../permissions';

const PIAZZA_MAGGIORE = { latitude: 44.4938, longitude: 11.3431 };

export const fakeGeolocation: GeolocationAdapter = {
  requestPermission: () => requestPermission('location'),

  getPosition() {
    const status = usePermissionStore.getState().location ?? 'undetermined';
    return Promise.resolve(
      status === 'granted' ? { status: 'found', position: PIAZZA_MAGGIORE } : { status },
    );
  },
};
