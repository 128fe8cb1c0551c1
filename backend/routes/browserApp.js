import {existsSync} from 'node:fs';
import {join} from 'node:path';

import serveStatic from '@fastify/static';

const POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  "connect-src 'self'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self'",
  "img-src 'self' blob: data:",
  'media-src blob:',
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

const HEADERS = {
  'Content-Security-Policy': POLICY.join('; '),
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Permissions-Policy': 'camera=(self), microphone=(self), geolocation=()',
  'Referrer-Policy': 'no-referrer',
};

const NAMED_BY_CONTENT = /^\/assets\/[^/?]+\.js$/;

export const requireBrowserApp = folder => {
  if (!['index.html', 'sw.js'].every(name => existsSync(join(folder, name)))) {
    throw new Error(
      `The browser app has not been built in ${folder}. Run "npm run build" first.`,
    );
  }
};

const fileRoutes = async (app, {folder}) => {
  app.addHook('onSend', async ({url}, reply) => {
    if (reply.statusCode < 400) {
      reply.headers({
        ...HEADERS,
        'Cache-Control': NAMED_BY_CONTENT.test(url)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
        Vary: 'Accept-Encoding',
      });
    }
  });
  app.register(serveStatic, {root: folder, preCompressed: true});
};

/** In a demo, the app keeps logins and prices after a sign-out. */
export const browserAppRoutes = async (app, {folder, isDemo = false}) => {
  app.get('/app-settings', async () => ({isDemo}));
  app.register(fileRoutes, {folder});
};
