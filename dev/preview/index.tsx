import '@expo/metro-runtime';

import { App } from '@cinque/mobile/App';
import { registerRootComponent } from 'expo';

import { PhoneShell } from './PhoneShell';
import { previewAdapters } from './previewAdapters';

registerRootComponent(() => (
  <PhoneShell>
    <App adapters={previewAdapters} apiUrl={`${window.location.origin}/api`} />
  </PhoneShell>
));
