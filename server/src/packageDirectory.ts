import { fileURLToPath } from 'node:url';

/** The directory of the server package. It is the parent of both this file's `src` and the bundle's `dist`. */
export const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
