import {
  showCharges,
  showCount,
  showCounted,
  showDay,
  showNumbers,
  showTime,
} from './format.js';
import {
  INVOICES_A_PAGE,
  linkTo,
  runPath,
  sheetView,
  totalsView,
} from './invoiceViews.js';
import {pageRange, pagerView} from './pager.js';
import {FORMATS} from '../../services/desk/files/formats.js';
import {orderedDate} from '../../services/desk/files/lineText.js';
import {Refusal} from '../../services/refusal.js';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};
const DATE_ORDERS = {dmy: 'Day first', mdy: 'Month first'};

const filePath = (number, format) => `${runPath(number)}/files/${format}`;

export const downloadLinks = number =>
  Object.entries(FORMATS).map(([format, {label}]) => ({
    label,
    href: filePath(number, format),
  }));

const numberOf = ({params}) => Number(params.number);

const requireFormat = format => {
  if (!Object.hasOwn(FORMATS, format)) {
    throw new Refusal(404, 'unknown_format', 'There is no such kind of file.');
  }
  return format;
};

const fileRoutes = (app, run) => {
  app.get('/invoices/runs/:number/files/:format', async (request, reply) => {
    const number = numberOf(request);
    const format = requireFormat(request.params.format);
    const {label, needsDateOrder} = FORMATS[format];
    const {dateOrder, through} = await run(request, 'readRunHead', {number});
    if (needsDateOrder && !dateOrder && !request.settings.dates) {
      return reply.page('invoiceDateOrder', {
        title: `How does your ${label} write dates?`,
        path: runPath(number),
        orders: Object.entries(DATE_ORDERS).map(([value, name]) => ({
          value,
          label: `${name}: ${orderedDate(through, value)}`,
        })),
      });
    }
    const {name, bytes} = await run(request, 'writeRunDownload', {
      number,
      format,
    });
    return reply
      .type(CONTENT_TYPES[name.split('.').at(-1)])
      .header('Content-Disposition', `attachment; filename="${name}"`)
      .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  });

  app.post('/invoices/runs/:number/date-order', async (request, reply) => {
    await run(request, 'chooseDateOrder', {dates: request.body.dates});
    return reply.goTo(
      runPath(numberOf(request)),
      'The date order is saved. Now download the file.',
    );
  });
};

const withdrawRoutes = (app, run) => {
  app.get('/invoices/runs/:number/withdraw', async (request, reply) => {
    const head = await run(request, 'readRunHead', {number: numberOf(request)});
    return reply.page('invoiceWithdraw', {
      title: `Withdraw run ${head.number}?`,
      numbers: showNumbers(head),
      path: runPath(head.number),
      charges: showCounted(head.chargeCount, 'charge'),
    });
  });

  app.post('/invoices/runs/:number/withdraw', async (request, reply) => {
    const number = numberOf(request);
    const {through} = await run(request, 'readRunHead', {number});
    await run(request, 'withdrawRun', {number});
    return reply.goTo(
      linkTo('', {through}),
      'The run is withdrawn, and its charges are waiting again.',
    );
  });
};

export const runRoutes = (app, run) => {
  app.get('/invoices/runs/:number', async (request, reply) => {
    const number = numberOf(request);
    const range = pageRange(request, INVOICES_A_PAGE);
    const sealed = await run(request, 'readRunPage', {number, range});
    const path = runPath(number);
    return reply.page('invoiceRun', {
      title: `Invoices up to ${showDay(sealed.through)}`,
      path,
      details: [
        `Run ${number}`,
        showNumbers(sealed),
        `due ${showDay(sealed.dueDate)}`,
        `created ${showTime(sealed.createdAt)}${
          sealed.createdBy ? ` by ${sealed.createdBy}` : ''
        }`,
      ].join(' · '),
      downloads: downloadLinks(number),
      untaxed:
        sealed.untaxedCount > 0 &&
        showCharges(sealed.untaxedCount, 'has', 'have'),
      isLatest: sealed.isLatest,
      ...totalsView(
        sealed,
        (_, index) => `${path}/invoice?page=${range.offset + index + 1}`,
      ),
      pager: pagerView(request, range, sealed.invoiceCount),
    });
  });

  for (const [name, limit] of [
    ['print', INVOICES_A_PAGE],
    ['invoice', 1],
  ]) {
    app.get(`/invoices/runs/:number/${name}`, async (request, reply) => {
      const number = numberOf(request);
      const range = pageRange(request, limit);
      const sealed = await run(request, 'readRunLines', {number, range});
      const {invoices, invoiceCount} = sealed;
      if (invoices.length === 0) {
        throw new Refusal(
          404,
          'no_invoice',
          `This run has only ${showCounted(invoiceCount, 'invoice')}.`,
        );
      }
      return reply.page('invoicePrint', {
        title: showNumbers({
          firstInvoice: invoices[0].number,
          lastInvoice: invoices.at(-1).number,
        }),
        back: {href: runPath(number), label: 'Back to the run'},
        hint: `Print from your browser’s menu, or save a PDF there.${
          limit > 1 ? ' Each owner starts a new sheet.' : ''
        }${
          limit > 1 && invoiceCount > limit
            ? ` They come ${showCount(limit)} at a time.`
            : ''
        }`,
        sheets: invoices.map(invoice => sheetView(sealed, invoice)),
        pager: pagerView(request, range, invoiceCount),
      });
    });
  }

  fileRoutes(app, run);
  withdrawRoutes(app, run);
};
