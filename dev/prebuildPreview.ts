import { setTimeout as sleep } from 'node:timers/promises';

import axios, { isAxiosError } from 'axios';

const CONNECTION_RETRY_DELAY_MS = 250;
const BUNDLE_PATH_PATTERN = /<script src="([^"]+)"/;

/** Requests the preview's bundle, which Metro would otherwise start to build only when a browser opens the page. */
export async function prebuildPreview(metroUrl: string): Promise<void> {
  const bundlePath = BUNDLE_PATH_PATTERN.exec(await fetchWhenListening(metroUrl))?.[1];
  if (bundlePath === undefined) {
    throw new Error(`the page at ${metroUrl} has no script element`);
  }
  await axios.get(`${metroUrl}${bundlePath}`, { proxy: false });
}

export async function fetchWhenListening(url: string): Promise<string> {
  try {
    return (await axios.get<string>(url, { proxy: false, headers: { Accept: 'text/html' } })).data;
  } catch (error) {
    if (!isAxiosError(error) || error.code !== 'ECONNREFUSED') {
      throw error;
    }
    await sleep(CONNECTION_RETRY_DELAY_MS);
    return fetchWhenListening(url);
  }
}
