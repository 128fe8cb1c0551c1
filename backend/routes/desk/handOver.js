import {fieldView} from './fields.js';
import {showCounted, showDay} from './format.js';
import {jobRunner} from './invoiceViews.js';
import {catchRefusal} from './pages.js';
import {waitingTiles} from './tiles.js';

export const STABLE_PATH = '/desk/stable';

const INVOICED_THROUGH = {
  name: 'invoicedThrough',
  label: 'The program has invoiced through',
  type: 'date',
  hint: 'The desk bills later charges, and any that the program has not collected.',
  isRequired: true,
};

/** Taking over from an accounting program, and handing back to one. */
export const handOverRoutes = async (app, {relay}) => {
  const run = jobRunner(relay);

  const showTakeOver = (request, reply, {refusal, left}) =>
    reply.code(refusal?.status ?? 200).page('takeOver', {
      title: 'Take over at the desk',
      dayField: fieldView(INVOICED_THROUGH, request.body, refusal),
      left: left && {
        invoicedThrough: request.body.invoicedThrough,
        day: showDay(request.body.invoicedThrough),
        tiles: waitingTiles(left),
      },
    });

  app.get('/stable/take-over', async (request, reply) =>
    request.settings.office === 'program'
      ? showTakeOver(request, reply, {})
      : reply.goTo(STABLE_PATH),
  );

  app.post('/stable/take-over', async (request, reply) => {
    const {invoicedThrough = '', confirmed} = request.body;
    const job = confirmed ? 'takeOver' : 'previewTakeOver';
    let left;
    const refusal = await catchRefusal(async () => {
      left = await run(request, job, {invoicedThrough});
    });
    if (refusal || !confirmed) {
      return showTakeOver(request, reply, {refusal, left});
    }
    const charges = showCounted(left.count, 'charge');
    return reply.goTo(
      '/desk',
      `The desk has taken over, with ${charges} to bill.`,
    );
  });

  app.get('/stable/hand-back', async (request, reply) =>
    reply.page('confirm', {
      title: 'Hand back to an accounting program?',
      consequence:
        'The desk stops keeping the lists and invoicing. The program can then collect every export that it has not had, and its next snapshot replaces the lists on the phones.',
      action: `${STABLE_PATH}/hand-back`,
      button: 'Hand back',
      cancel: STABLE_PATH,
    }),
  );

  app.post('/stable/hand-back', async (request, reply) => {
    await run(request, 'handBack');
    return reply.goTo(STABLE_PATH, 'An accounting program is now the office.');
  });
};
