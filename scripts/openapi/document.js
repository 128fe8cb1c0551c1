import {readFileSync} from 'node:fs';

import {SCHEMAS} from './schemas.js';

const {version} = JSON.parse(readFileSync('package.json'));

const json = name => ({
  'application/json': {schema: {$ref: `#/components/schemas/${name}`}},
});
const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: {
        file: {type: 'string', contentMediaType: 'application/octet-stream'},
      },
    },
  },
};

const refused = description => ({description, content: json('Error')});

const THROTTLED = {429: refused('`throttled`: too many wrong passwords')};

const operation = (summary, {auth, body, answer, parameters, responses}) => ({
  summary,
  security: auth ? [{[auth]: []}] : [],
  parameters,
  requestBody: body && {required: true, content: body},
  responses: {
    200: {description: 'Done', content: answer && json(answer)},
    ...responses,
    default: refused('Refused'),
  },
});

const parameter = (place, name, type) => ({
  in: place,
  name,
  required: place === 'path',
  schema: {type},
});

export const OPENAPI = {
  openapi: '3.1.0',
  info: {title: 'Horse Trainer relay', version},
  paths: {
    '/office/snapshot': {
      put: operation('Publish the stable’s data', {
        auth: 'officeKey',
        body: json('Publish'),
        answer: 'Published',
      }),
    },
    '/office/exports': {
      get: operation('Collect exports, oldest first', {
        auth: 'officeKey',
        parameters: [parameter('query', 'after', 'integer')],
        answer: 'Exports',
      }),
    },
    '/auth/login': {
      post: operation('Sign in', {
        body: json('Login'),
        answer: 'Session',
        responses: THROTTLED,
      }),
    },
    '/auth/password': {
      post: operation('Change your own password, and end your other sessions', {
        auth: 'token',
        body: json('PasswordChange'),
        answer: 'PasswordChanged',
        responses: {
          403: refused('`wrong_password`: the session goes on'),
          ...THROTTLED,
        },
      }),
    },
    '/status': {
      get: operation(
        'Read the protocol number, and how a phone stands with the relay',
        {
          auth: 'token',
          parameters: ['since', 'mark'].map(name =>
            parameter('query', name, 'string'),
          ),
          answer: 'Status',
        },
      ),
    },
    '/snapshot': {
      get: operation(
        'Download the snapshot, or its changes since a version; for Staff without prices',
        {
          auth: 'token',
          parameters: [
            parameter('query', 'since', 'string'),
            parameter('query', 'mark', 'string'),
            parameter('header', 'If-None-Match', 'string'),
          ],
          answer: 'Snapshot',
          responses: {
            304: {description: 'Unchanged'},
            409: {
              description:
                'The mark is unknown: ask which packages are missing',
            },
          },
        },
      ),
      head: operation('Read the snapshot’s Last-Modified and ETag', {
        auth: 'token',
      }),
    },
    '/export': {
      post: operation(
        'Send a package; a known packageId gets its first result',
        {
          auth: 'token',
          body: json('Package'),
          answer: 'PackageResult',
        },
      ),
    },
    '/export/missing': {
      post: operation('Ask which packages a restored relay lacks', {
        auth: 'token',
        body: json('Missing'),
        answer: 'MissingResult',
      }),
    },
    '/media': {
      post: operation('Upload a photo, video or recording', {
        auth: 'token',
        body: UPLOAD,
        answer: 'Media',
        responses: {
          409: refused('`media_quota`: the stable has no room for it'),
          413: refused('`too_large`'),
          415: refused('`unsupported_media`: its location cannot be removed'),
        },
      }),
    },
    '/media/{fileName}': {
      get: operation('Play media from a link in a mail', {
        parameters: [parameter('path', 'fileName', 'string')],
        responses: {
          206: {description: 'The range asked for'},
          410: refused('`media_withheld`: its location cannot be removed'),
        },
      }),
    },
    '/notes/send': {
      post: operation('Mail a note to each recipient who lacks it', {
        auth: 'token',
        body: json('Note'),
        answer: 'NoteResult',
      }),
    },
    '/health': {
      get: operation('Check that the relay can store data', {
        responses: {503: refused('`cannot_store`')},
      }),
    },
  },
  components: {
    schemas: SCHEMAS,
    securitySchemes: {
      token: {type: 'http', scheme: 'bearer'},
      officeKey: {type: 'http', scheme: 'bearer'},
    },
  },
};
