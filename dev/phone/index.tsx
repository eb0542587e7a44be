import { nativeAdapters } from '@cinque/mobile/adapters/native';
import { App } from '@cinque/mobile/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

// The dev server runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerRootComponent(() => <App adapters={nativeAdapters} apiUrl={apiUrl} />);
