import {defineConfig, transformWithOxc} from 'vite';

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

export default defineConfig({
  root: import.meta.dirname,
  plugins: [jsxInJs],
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
  worker: {format: 'es', rolldownOptions: {output: ASSET_NAMES}},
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
