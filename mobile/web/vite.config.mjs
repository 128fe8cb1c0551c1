import {join} from 'node:path';

import {defineConfig, transformWithOxc} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

import {gzipAssets} from '../../scripts/web/gzip.js';
import {MANIFEST_ICONS, drawIcons} from '../../scripts/web/icons.js';
import {mendSqlite} from '../../scripts/web/mendSqlite.js';
import {PALETTES} from '../src/theme/tokens.js';

const ASSET_NAMES = {assetFileNames: 'assets/[name][extname]'};

// React Native code, ours and some libraries', keeps JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: /\/(mobile|node_modules\/@?react-native[^/]*)\/.*\.js$/},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

const storedApp = VitePWA({
  // device/appUpdates.web.js registers the worker, and says when a new one takes over.
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    id: '/',
    name: 'Horse Trainer',
    short_name: 'Horse Trainer',
    description: 'Horses, owners, charges and notes, with or without a signal',
    theme_color: PALETTES.light.card,
    background_color: PALETTES.light.page,
    icons: MANIFEST_ICONS,
  },
  workbox: {
    // It answers for these files and nothing else. The app has one address.
    globPatterns: ['index.html', 'assets/*.{js,wasm,ttf,svg}', 'icons/*'],
    navigateFallback: null,
    ignoreURLParametersMatching: [/./],
    // Only scripts have a hash in their names.
    dontCacheBustURLsMatching: /^assets\/.*\.js$/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
});

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    jsxInJs,
    drawIcons(
      join(import.meta.dirname, '../assets/icon.svg'),
      PALETTES.light.primary,
    ),
    gzipAssets,
    storedApp,
  ],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    extensions: ['.web.js', '.js', '.mjs', '.json'],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^@sqlite.org\/sqlite-wasm\/sqlite3.wasm$/,
        replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
      },
    ],
  },
  // SQLite's worker looks for its .wasm file under the plain name.
  worker: {
    format: 'es',
    plugins: () => [mendSqlite],
    rolldownOptions: {output: ASSET_NAMES},
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      output: ASSET_NAMES,
      onLog: (level, log, print) =>
        log.id?.includes('node_modules') || print(level, log),
    },
  },
});
