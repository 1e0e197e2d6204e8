import { version } from '../app.json';

/** Defined by babel.config.js. */
declare const __API_BASE_URL__: string;

/** `npm version` copies it from package.json, which stays out of the bundle. */
export const APP_VERSION: string = version;

export function getApiBaseUrl(): string {
  return __API_BASE_URL__;
}
