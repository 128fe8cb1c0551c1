import {parseJson} from '../../services/refusal.js';

/** A route with this config gets its JSON body as bytes, to parse in another thread. */
export const UNPARSED = {isUnparsed: true};

export const acceptJsonBodies = app => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    async ({routeOptions}, bytes) =>
      routeOptions.config.isUnparsed ? bytes : parseJson(bytes, 'The body'),
  );
};
