import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as z from 'zod';

import { nativeAdapters } from './adapters/native';
import { App } from './App';

const { apiUrl } = z
  .object({ apiUrl: z.url('PUBLIC_URL was not set when the app was built') })
  .parse(Constants.expoConfig?.extra);

registerRootComponent(() => <App adapters={nativeAdapters} apiUrl={apiUrl} />);
