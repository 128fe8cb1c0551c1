import {
  showAmount,
  showCharges,
  showCounted,
  showDay,
  showNumbers,
} from './format.js';
import {checkRoutes, describeChecks} from './invoiceChecks.js';
import {resumeRoutes} from './invoiceResume.js';
import {downloadLinks, runRoutes} from './invoiceRuns.js';
import {
  INVOICES,
  INVOICES_A_PAGE,
  jobRunner,
  linkTo,
  runPath,
  sheetView,
  totalsView,
} from './invoiceViews.js';
import {pageRange, pagerView} from './pager.js';
import {catchRefusal} from './pages.js';
import {utcToday} from '../../../contract/days.js';
import {usualLastDay} from '../../services/desk/days.js';
import {Refusal} from '../../services/refusal.js';

const TITLE = 'Invoice the owners';

const earlierRunView = run => ({
  href: runPath(run.number),
  day: showDay(run.through),
  numberWords: showNumbers(run).split(' '),
  amount: showAmount(run.total),
  isWithdrawn: run.isWithdrawn,
  downloads: downloadLinks(run.number),
});

const previewView = (request, preview, range) => {
  const {through} = preview;
  return {
    ...totalsView(preview, ({owner}) =>
      linkTo('/draft', {through, owner: owner.id}),
    ),
    pager: pagerView({query: {through}}, range, preview.rowCount),
    checks: describeChecks(preview),
    untaxed:
      preview.untaxedCount > 0 &&
      showCharges(preview.untaxedCount, 'has', 'have'),
    fingerprint: preview.fingerprint,
    lastDay: showDay(through),
    isEmpty: preview.invoiceCount === 0,
    isUnfinished: through > utcToday(),
    numbers: showNumbers(preview),
    dueDate: showDay(preview.dueDate),
    createLabel: `Create ${showCounted(preview.invoiceCount, 'invoice')}`,
    isStale: 'stale' in request.query,
  };
};

const previewRoutes = (app, run) => {
  app.get('/invoices', async (request, reply) => {
    const {office, restoredFrom} = request.settings;
    if (office === 'program') {
      return reply.page('invoicesElsewhere', {title: 'Invoices'});
    }
    if (restoredFrom) {
      return reply.goTo(`${INVOICES}/resume`);
    }
    const through = request.query.through || usualLastDay();
    const range = pageRange(request, INVOICES_A_PAGE);
    let preview;
    const refusal = await catchRefusal(async () => {
      preview = await run(request, 'readPreviewPage', {
        through,
        list: 'invoices',
        range,
      });
    });
    return reply.code(refusal?.status ?? 200).page('invoices', {
      title: TITLE,
      through,
      dayError: refusal?.message,
      preview: preview && previewView(request, preview, range),
      runs: (await run(request, 'listRuns')).map(earlierRunView),
    });
  });

  app.get('/invoices/draft', async (request, reply) => {
    const {through, owner: ownerId} = request.query;
    const draft = await run(request, 'previewInvoice', {through, ownerId});
    if (!draft) {
      throw new Refusal(
        404,
        'no_lines',
        `This owner has nothing to be invoiced up to ${showDay(through)}.`,
      );
    }
    return reply.page('invoicePrint', {
      title: `Draft for ${draft.invoice.owner.name}`,
      back: {href: linkTo('', {through}), label: 'Back to Invoices'},
      sheets: [sheetView(draft, draft.invoice)],
    });
  });

  app.post('/invoices/runs', async (request, reply) => {
    const {through, fingerprint} = request.body;
    try {
      const number = await run(request, 'createRun', {
        through,
        // A page seals only what it has shown.
        fingerprint: fingerprint || 'unseen',
        createdBy: request.user.username,
      });
      return reply.goTo(runPath(number), 'The invoices are created.');
    } catch (error) {
      if (error.body?.error === 'stale_preview') {
        return reply.goTo(linkTo('', {through, stale: 1}));
      }
      throw error;
    }
  });
};

export const invoiceRoutes = async (app, {relay}) => {
  for (const routes of [previewRoutes, checkRoutes, runRoutes, resumeRoutes]) {
    routes(app, jobRunner(relay));
  }
};
