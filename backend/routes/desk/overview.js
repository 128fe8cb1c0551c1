import {exportView} from './exportWords.js';
import {showDay} from './format.js';
import {INVOICES, linkTo} from './invoiceViews.js';
import {pageRange, pagerView} from './pager.js';
import {waitingTiles} from './tiles.js';
import {usualLastDay} from '../../services/desk/days.js';
import {prepareDesks} from '../../services/desk/preparing.js';

const EXPORTS_PER_PAGE = 5;
const LINES_PER_PAGE = 100;

const listSteps = ({user, settings}, progress) => [
  {
    step: 'Name your stable',
    how: 'Set the invoice numbers there too.',
    href: '/desk/stable',
    isDone: settings.name !== '',
  },
  {
    step: 'Load your owners',
    how: 'From an Excel or CSV file, with their addresses.',
    href: '/desk/lists/owners',
    isDone: progress.hasOwners,
  },
  {
    step: 'Load your horses',
    how: 'With each owner’s share.',
    href: '/desk/lists/horses',
    isDone: progress.hasHorses,
  },
  {
    step: 'Load your charge items',
    how: 'Day rates, fees and whatever else you bill.',
    href: '/desk/lists/items',
    isDone: progress.hasItems,
  },
  {
    step: 'Put the app in your people’s hands',
    how: `They sign in with the serial number ${user.serial}, import, add a charge and export.`,
    href: '/desk/people',
    isDone: progress.hasCharges,
  },
];

const describeDesk = (request, progress) => {
  const {lastRun, waiting} = progress;
  const steps = listSteps(request, progress);
  const isStarting = !lastRun && steps.some(({isDone}) => !isDone);
  return {
    steps: isStarting && steps,
    waiting: (!isStarting || waiting.count > 0) && {
      tiles: waiting.count > 0 && waitingTiles(waiting),
      // In a first month, nothing waits up to the usual day.
      href:
        waiting.firstDate > usualLastDay()
          ? linkTo('', {through: waiting.lastDate})
          : INVOICES,
      lastRunDay: lastRun && showDay(lastRun.through),
    },
  };
};

export const overviewRoutes = async (app, {relay}) => {
  app.get('/', async (request, reply) => {
    const {user, settings} = request;
    const range = pageRange(request, EXPORTS_PER_PAGE);
    const isProgram = settings.office === 'program';
    const showsProgress = !isProgram && range.offset === 0;
    if (showsProgress) {
      // Invoices is most often the next page.
      prepareDesks(relay, [user.serial]);
    }
    const {exports, total} = await relay.run(
      user.serial,
      'readExportSummaries',
      range,
    );
    const progress =
      showsProgress && (await relay.run(user.serial, 'readProgress', {}));
    return reply.page('overview', {
      title: 'Overview',
      isProgram,
      isRestored: Boolean(settings.restoredFrom),
      ...(progress && describeDesk(request, progress)),
      hasExports: total > 0,
      exports: exports.map(exportView),
      pager: pagerView(request, range, total),
    });
  });

  app.get('/exports/:sequence', async (request, reply) => {
    const range = pageRange(request, LINES_PER_PAGE);
    const exported = await relay.run(request.user.serial, 'readExport', {
      sequence: Number(request.params.sequence),
      ...range,
    });
    return reply.page('wholeExport', {
      title: 'An export in full',
      ...exportView(exported),
      pager: pagerView(request, range, exported.total),
    });
  });
};
