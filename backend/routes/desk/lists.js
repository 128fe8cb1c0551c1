import {
  showAmount,
  showCount,
  showCounted,
  showRate,
  showTime,
} from './format.js';
import {itemPath, itemRoutes} from './listItems.js';
import {uploadRoutes} from './listUploads.js';
import {pageRange, pagerView} from './pager.js';
import {createPendingUploads} from './pendingUploads.js';
import {
  BYTE_LIMITS,
  SHEET_LIMITS,
  inMegabytes,
} from '../../../contract/limits.js';
import {writeTemplate} from '../../services/desk/sheets/download.js';
import {LIST_NAMES, SHEETS} from '../../services/desk/sheets/lists.js';

const ROWS_PER_PAGE = 50;

const capitalised = text => text.replace(/^./, first => first.toUpperCase());
const ifNumber = (value, show) =>
  typeof value === 'number' ? show(value) : '';
const stateOf = ({status}) =>
  status && status !== 'active' ? capitalised(String(status)) : '';

const VIEWS = {
  horses: {
    advice:
      'One row for each owner of a horse, with an Owner and a Share column. Owners who are not listed yet are added.',
    describe: horse => ({...horse, state: stateOf(horse)}),
  },
  owners: {
    advice:
      'Xero’s contacts and QuickBooks’ customers load as they are exported. A Balance column shows on Admins’ phones.',
    describe: owner => ({
      ...owner,
      balance: ifNumber(owner.balance, showAmount),
      balanceTime: ifNumber(owner.balanceAt, showTime),
    }),
  },
  items: {
    advice:
      'A description and a rate are enough. Xero’s items and QuickBooks’ products and services load as they are exported.',
    describe: item => ({
      ...item,
      state: stateOf(item),
      rate: ifNumber(item.defaultRate, showRate),
      editPath: itemPath(item.code),
    }),
  },
};

const sendCsv = (reply, name, content) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('Content-Disposition', `attachment; filename="${name}.csv"`)
    .send(content);

const oneListRoutes = async (app, {relay, list, uploads}) => {
  const showList = async (request, reply, uploadFault) => {
    const range = pageRange(request, ROWS_PER_PAGE);
    const search = (request.query.search ?? '').trim();
    const {records, found, total} = await relay.run(
      request.user.serial,
      'browseList',
      {list, search, ...range},
    );
    const counted = showCounted(total, SHEETS[list].one);
    return reply.page('list', {
      title: capitalised(list),
      list,
      shows: {[list]: true},
      tabs: LIST_NAMES.map(name => ({
        name,
        label: capitalised(name),
        isCurrent: name === list,
      })),
      mayChange: request.settings.office !== 'program',
      search,
      isEmpty: total === 0,
      hasRows: records.length > 0,
      count: search ? `${showCount(found)} of ${counted}` : counted,
      rows: records.map(VIEWS[list].describe),
      pager: pagerView(request, range, found),
      advice: VIEWS[list].advice,
      limits: `XLSX or CSV, up to ${inMegabytes(
        BYTE_LIMITS.sheet,
      )} MB and ${showCount(SHEET_LIMITS.rows)} rows.`,
      uploadFault,
    });
  };

  app.get(`/lists/${list}`, (request, reply) => showList(request, reply));
  app.get(`/lists/${list}/template`, (request, reply) =>
    sendCsv(reply, `${list}-template`, writeTemplate(list)),
  );
  app.get(`/lists/${list}/download`, async ({user}, reply) =>
    sendCsv(
      reply,
      list,
      await relay.run(user.serial, 'writeSheet', {list}, {isHeavy: true}),
    ),
  );
  app.register(uploadRoutes, {relay, list, showList, uploads});
};

export const listRoutes = async (app, {relay}) => {
  const uploads = createPendingUploads();
  app.get('/lists', (request, reply) => reply.goTo('/desk/lists/horses'));
  for (const list of LIST_NAMES) {
    app.register(oneListRoutes, {relay, list, uploads});
  }
  app.register(itemRoutes, {relay});
};
