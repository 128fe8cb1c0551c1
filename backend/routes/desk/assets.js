import {join} from 'node:path';

import serveStatic from '@fastify/static';

import folder from './folder.cjs';

export const assetRoutes = async app => {
  app.register(serveStatic, {
    root: join(folder, 'assets'),
    prefix: '/assets/',
    decorateReply: false,
  });
  app.register(serveStatic, {
    root: join(folder, '../../../mobile/assets/fonts'),
    prefix: '/fonts/',
    decorateReply: false,
    maxAge: '30d',
  });
};
