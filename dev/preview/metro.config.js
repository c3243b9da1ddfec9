// Extends the phone's Metro configuration with a `web` platform for the preview.
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const {Terminal, TerminalReporter} = require('metro');
const phoneConfig = require('../../metro.config');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const FONT_PATHS = {
  '/fonts/Inter-Regular.ttf': 'src/assets/fonts/Inter-Regular.ttf',
  '/fonts/Inter-SemiBold.ttf': 'src/assets/fonts/Inter-SemiBold.ttf',
  '/fonts/Inter-Bold.ttf': 'src/assets/fonts/Inter-Bold.ttf',
  '/fonts/MaterialDesignIcons.ttf':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};
const WEB_MODULE_NAMES = {
  'react-native': 'react-native-web',
  [phoneConfig.transformer.assetRegistryPath]:
    'react-native-web/dist/modules/AssetRegistry',
};

const BANNER_EVENT_TYPES = ['initialize_started', 'dep_graph_loading'];

const terminalReporter = new TerminalReporter(new Terminal(process.stdout));

function reportEvent(event) {
  if (!BANNER_EVENT_TYPES.includes(event.type)) {
    terminalReporter.update(event);
  }
}

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    preferNativePlatform: false,
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    webContext,
    WEB_MODULE_NAMES[moduleName] ?? moduleName,
    platform,
  );
}

/** `/?release` serves the production build. */
function renderPage(isRelease) {
  return readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('%API_URL%', process.env.PREVIEW_API_URL)
    .replace('%DEV%', String(!isRelease));
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
    if (pathname === '/') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPage(searchParams.has('release')));
    } else if (pathname === '/status') {
      // A debug build on a phone looks for this answer before it loads the bundle.
      response.end('packager-status:running');
    } else if (FONT_PATHS[pathname]) {
      response.end(
        readFileSync(path.join(ROOT_DIRECTORY, FONT_PATHS[pathname])),
      );
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot: ROOT_DIRECTORY,
  reporter: {update: reportEvent},
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  // The default is an absolute path, which would give each checkout its own transform cache.
  transformer: {
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  server: {enhanceMiddleware},
});
