const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../../metro.config');

const PAGES = {
  '/preview': { fileName: 'index.html', contentType: 'text/html' },
  '/preview.css': { fileName: 'preview.css', contentType: 'text/css' },
};

// The renderer is the only module that the preview replaces.
function resolveRequest(context, moduleName, platform) {
  const browserContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  return context.resolveRequest(
    browserContext,
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function createMiddleware(metroMiddleware, bundlePath) {
  const redirects = { '/': '/preview', '/preview.js': bundlePath };
  return (request, response, next) => {
    const [pathname] = request.url.split('?');
    const page = PAGES[pathname];
    if (page) {
      response.writeHead(200, {
        'Content-Type': `${page.contentType}; charset=utf-8`,
      });
      response.end(
        fs.readFileSync(path.join(__dirname, '../preview', page.fileName)),
      );
    } else if (redirects[pathname]) {
      response.writeHead(302, { Location: redirects[pathname] }).end();
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

function createPreviewConfig({ port, bundlePath, reporter }) {
  return mergeConfig(baseConfig, {
    reporter,
    watchFolders: [baseConfig.projectRoot],
    resolver: { platforms: ['web'], resolveRequest, useWatchman: false },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    server: {
      port,
      enhanceMiddleware: metroMiddleware =>
        createMiddleware(metroMiddleware, bundlePath),
    },
  });
}

module.exports = { createPreviewConfig };
