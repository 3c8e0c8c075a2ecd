import path from 'node:path';
import tailwindcss from 'tailwindcss';
import {type Connect, type Plugin, createLogger, defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

import {API_PATH, OFFLINE_COOKIE} from './proxyConstants.ts';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Drops the connection, so that the app gets a network error rather than an HTTP status. */
const dropRequestWhenOffline: Connect.NextHandleFunction = (request, _response, next) => {
  if (request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)) {
    request.socket.destroy();
  } else {
    next();
  }
};

const offlineSimulation: Plugin = {
  name: 'offline-simulation',
  configureServer: server => {
    server.middlewares.use(API_PATH, dropRequestWhenOffline);
  },
  configurePreviewServer: server => {
    server.middlewares.use(API_PATH, dropRequestWhenOffline);
  },
};

const LOG_LEVEL = 'warn';
const logger = createLogger(LOG_LEVEL);
const logError = logger.error;
// A reload or the offline control closes the app's socket, which the proxy reports as a failure.
logger.error = (message, options) => {
  if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
    logError(message, options);
  }
};

export default defineConfig({
  logLevel: LOG_LEVEL,
  customLogger: logger,
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: {plugins: ['react-native-worklets/plugin']},
    }),
    offlineSimulation,
  ],
  resolve: {alias: {'@': path.join(PROJECT_DIRECTORY, 'src')}},
  css: {postcss: {plugins: [tailwindcss()]}},
  // `vite preview` inherits the proxy.
  server: {
    proxy: {
      [API_PATH]: {
        target: process.env.WAYWELL_API_URL ?? 'http://127.0.0.1:8000',
        rewrite: url => url.slice(API_PATH.length),
        ws: true,
      },
    },
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'dist/preview'),
    emptyOutDir: true,
    // The app is one bundle here, as it is on a phone.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      checks: {bundlerTimings: false},
      input: ['index.html', 'app.html'].map(page => path.join(import.meta.dirname, page)),
    },
  },
});
