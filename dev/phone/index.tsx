import { App } from '@cinque/mobile/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { phoneAdapters } from './phoneAdapters';

// The dev server runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerRootComponent(() => <App adapters={phoneAdapters} apiUrl={apiUrl} />);
