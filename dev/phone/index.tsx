import { nativeAdapters } from '@cinque/mobile/adapters/native';
import { App } from '@cinque/mobile/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { fakeMap } from '../fakes/mobile/fakeMap';
import { fakePhonePush } from './fakePhonePush';

// The dev server runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

const adapters = { ...nativeAdapters, map: fakeMap, push: fakePhonePush };

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
