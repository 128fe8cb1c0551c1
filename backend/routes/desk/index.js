import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';

import {assetRoutes} from './assets.js';
import {guardPages, readFormFields} from './guards.js';
import {invoiceRoutes} from './invoices.js';
import {listRoutes} from './lists.js';
import {noteRoutes} from './notes.js';
import {overviewRoutes} from './overview.js';
import {servePages} from './pages.js';
import {peopleRoutes} from './people.js';
import {requireAdmin, signInRoutes} from './signIn.js';
import {stableRoutes} from './stable.js';

const adminRoutes = async (app, {relay}) => {
  requireAdmin(app, relay);
  for (const routes of [
    overviewRoutes,
    listRoutes,
    invoiceRoutes,
    noteRoutes,
    peopleRoutes,
    stableRoutes,
  ]) {
    app.register(routes, {relay});
  }
};

/** The office's pages. They are made on the server, and need no script. */
export const deskRoutes = async (app, {relay}) => {
  app.removeAllContentTypeParsers();
  await app.register(cookie);
  await app.register(formBody, {parser: readFormFields});
  guardPages(app);
  servePages(app);

  app.register(assetRoutes);
  app.register(signInRoutes, {relay});
  app.register(adminRoutes, {relay});
};
