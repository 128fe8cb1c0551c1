import {checkView} from './listCheckView.js';
import {catchRefusal} from './pages.js';
import {BYTE_LIMITS} from '../../../contract/limits.js';
import {prepareDesks} from '../../services/desk/preparing.js';
import {
  fileRefusal,
  sheetRefusal,
} from '../../services/desk/sheets/refusals.js';
import {describeCounts} from '../../services/desk/sheets/wording.js';
import {acceptUploads} from '../bodies/multipart.js';

const GONE =
  'That file is no longer waiting: it was loaded, cancelled or replaced, or it waited for over an hour. Upload it again if you need to.';

const tooLarge = () => fileRefusal('tooLarge');

// A browser shows no answer before it has sent everything, so a file over the limit is read on.
const UPLOAD = {bodyLimit: 20 * BYTE_LIMITS.sheet, config: {tooLarge}};

const receiveFile = async request => {
  const upload = await request.upload();
  if (!upload?.filename) {
    throw sheetRefusal('Choose a file first.');
  }
  return {name: upload.filename, bytes: await request.loadBody(upload.chunks)};
};

const readChoices = body => ({
  sheet: body.sheet,
  // Another sheet has other columns.
  columns:
    body.sheet === body.checkedSheet
      ? Object.entries(body).flatMap(([name, field]) =>
          /^column\d+$/.test(name)
            ? {index: Number(name.replace('column', '')), field}
            : [],
        )
      : [],
  sharesFrom: body.sharesKind === 'correction' ? 'correction' : body.sharesDate,
  page: parseInt(body.page, 10),
});

/** A file is uploaded, checked as often as its matches are changed, and then loaded. */
export const uploadRoutes = async (app, {relay, list, uploads, showList}) => {
  await acceptUploads(app, {fileSize: BYTE_LIMITS.sheet, tooLarge});
  const listPath = `/desk/lists/${list}`;

  // A copy, since a large body is handed over to its thread.
  const run = ({user}, {bytes}, choices) =>
    relay.run(
      user.serial,
      'loadSheet',
      {list, bytes: new Uint8Array(bytes), ...choices},
      {isHeavy: true},
    );

  app.post(`/lists/${list}/upload`, UPLOAD, async (request, reply) => {
    const refusal = await catchRefusal(async () => {
      const file = await receiveFile(request);
      const outcome = await run(request, file, {isDryRun: true});
      const upload = uploads.keep(request.user.serial, list, file);
      reply.page('sheetCheck', checkView({list, upload, outcome, typed: {}}));
    });
    return refusal
      ? showList(request, reply.code(refusal.status), refusal.message)
      : reply;
  });

  app.post(`/lists/${list}/load`, async (request, reply) => {
    const {body, user} = request;
    const upload = uploads.find(user.serial, list, body.upload);
    if (body.action === 'cancel') {
      uploads.drop(user.serial, list, body.upload);
      return reply.goTo(listPath);
    }
    if (!upload) {
      return showList(request, reply.code(410), GONE);
    }
    const isLoading = body.action === 'load';
    const outcome = await run(request, upload, {
      ...readChoices(body),
      isDryRun: !isLoading,
      fingerprint: body.fingerprint ?? '',
    });
    if (outcome.isLoaded) {
      uploads.drop(user.serial, list, upload.id);
      prepareDesks(relay, [user.serial]);
      return reply.goTo(
        listPath,
        `Loaded: ${describeCounts(
          list,
          outcome.counts,
        )}. Phones get them at their next import.`,
      );
    }
    return reply
      .code(isLoading ? 409 : 200)
      .page(
        'sheetCheck',
        checkView({list, upload, outcome, typed: body, isLoading}),
      );
  });

  // Where the address bar points after an upload.
  for (const step of ['upload', 'load']) {
    app.get(`/lists/${list}/${step}`, (request, reply) => reply.goTo(listPath));
  }
};
