import '@expo/metro-runtime';

import { App } from '@cinque/mobile/App';
import { registerRootComponent } from 'expo';

import { reportFontScale } from './fontScale';
import { PhoneShell } from './PhoneShell';
import { previewAdapters } from './previewAdapters';

reportFontScale();
registerRootComponent(() => (
  <PhoneShell>
    <App adapters={previewAdapters} apiUrl={`${window.location.origin}/api`} />
  </PhoneShell>
));
