import {NativeModules} from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

function getMetroHost() {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return scriptURL?.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
}

/**
 * Returns configuredUrl without a trailing slash or, when it is unset, the API
 * address on the machine that serves the debug bundle.
 */
export function resolveApiUrl(configuredUrl) {
  return configuredUrl
    ? configuredUrl.replace(/\/+$/, '')
    : `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
}

/**
 * babel.config.js inlines JUALAN_API_URL in this module only, and fails a
 * release bundle unless the value is an https address.
 */
export function getApiUrl() {
  return resolveApiUrl(process.env.JUALAN_API_URL);
}
