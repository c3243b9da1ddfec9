const path = require('node:path');

const API_URL_MODULE = path.join(__dirname, 'src/services/device/apiUrl.js');

/** A Babel plugin that fails a release bundle without an https API address. */
function requireHttpsApiUrl(api) {
  const apiUrl = process.env.JUALAN_API_URL ?? '';
  if (api.env('production') && !/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(
      `JUALAN_API_URL must be an https address in a release build; received "${apiUrl}".`,
    );
  }
  return {};
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // The plugin inlines every variable that a module reads, so it is limited
      // to one module and no other build secret can reach the bundle.
      test: filename => filename === API_URL_MODULE,
      plugins: [requireHttpsApiUrl, 'transform-inline-environment-variables'],
    },
  ],
};
