import {fieldView, formView} from './fields.js';
import {showCount, showCounted, showDay} from './format.js';
import {catchRefusal} from './pages.js';
import {waitingTiles} from './waitingTiles.js';
import {SETTINGS} from '../../services/desk/settings.js';

const STABLE_PATH = '/desk/stable';

const CHOICE_NAMES = {
  '': 'Not chosen yet',
  dmy: 'Day first: 31/12/2026',
  mdy: 'Month first: 12/31/2026',
  '01-01': '1 January',
  '07-01': '1 July',
  '08-01': '1 August',
};

const PURPOSES = {
  replyTo: 'Where owners’ replies to notes go.',
  signature: 'Ends each note.',
  horseBirthday: 'The day on which every horse is a year older.',
  dates: 'As your Xero or QuickBooks reads dates.',
  accountCode: 'For items that have none.',
  taxType: 'For items that have none, as your program spells it.',
};

const INVOICED_THROUGH = {
  name: 'invoicedThrough',
  label: 'The program has invoiced through',
  type: 'date',
  hint: 'The desk bills later charges, and any that the program has not collected.',
  isRequired: true,
};

const asField = ([name, setting]) => {
  const {label, limit, range, choices, initial, isLongText} = setting;
  const hints = [
    PURPOSES[name],
    limit && `Up to ${limit} characters.`,
    range && `From ${range.min} to ${showCount(range.max)}.`,
  ];
  return {
    name,
    label,
    hint: hints.filter(Boolean).join(' '),
    isLongText: Boolean(isLongText),
    inputmode: range ? 'numeric' : '',
    options:
      choices &&
      [...new Set([initial, ...choices])].map(value => ({
        value,
        label: CHOICE_NAMES[value],
      })),
  };
};

const FIELDS = Object.entries(SETTINGS).map(asField);

// A program sets the birthday in its snapshots.
const fieldsFor = office =>
  FIELDS.filter(({name}) => office !== 'program' || name !== 'horseBirthday');

export const stableRoutes = async (app, {relay}) => {
  const run = ({user}, job, input = {}, options) =>
    relay.run(user.serial, job, input, options);

  const showStable = async (request, reply, refusal) => {
    const {settings, body} = request;
    const {office} = settings;
    return reply.code(refusal?.status ?? 200).page('stable', {
      title: 'Stable',
      ...formView(fieldsFor(office), {...settings, ...body}, refusal),
      isNew: !office,
      isProgram: office === 'program',
      isDesk: office === 'desk',
      mayHandBack: await run(request, 'mayHandBack'),
    });
  };

  app.get('/stable', showStable);

  app.post('/stable', async (request, reply) => {
    const refusal = await catchRefusal(() =>
      run(request, 'changeSettings', request.body),
    );
    return refusal
      ? showStable(request, reply, refusal)
      : reply.goTo(STABLE_PATH, 'Saved the settings.');
  });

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
      left = await run(request, job, {invoicedThrough}, {isHeavy: true});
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
