import {fieldView, formView} from './fields.js';
import {showDay, showNumbers, showTime} from './format.js';
import {INVOICES, runPath} from './invoiceViews.js';
import {catchRefusal} from './pages.js';

const NEXT_NUMBER = {
  name: 'nextNumber',
  label: 'Next invoice number',
  inputmode: 'numeric',
  isRequired: true,
  hint: 'One more than the highest that was ever issued, without the prefix.',
};

/** The form's rows for lost runs, as typed. There is always one, and `adds` makes another. */
const readLostRuns = (values, adds) => {
  const typed = Object.keys(values).filter(name => /^through\d+$/.test(name));
  const length = Math.max(1, typed.length) + Number(adds);
  return Array.from({length}, (_, index) => ({
    through: values[`through${index}`] ?? '',
    createdAt: values[`createdAt${index}`] ?? '',
  }));
};

export const resumeRoutes = (app, run) => {
  const showForm = async (request, reply, refusal) => {
    const values = request.body;
    const latest = await run(request, 'findLatestRun');
    return reply.code(refusal?.status ?? 200).page('invoiceResume', {
      title: 'Invoicing waits after a restore',
      backupTime: showTime(request.settings.restoredFrom),
      latest: latest && {
        href: runPath(latest.number),
        text: `${showNumbers(latest)}, up to ${showDay(latest.through)}`,
      },
      formError: formView([NEXT_NUMBER], values, refusal).formError,
      nextNumber: fieldView(NEXT_NUMBER, values, refusal),
      lostRuns: readLostRuns(values, 'adds' in values).map((_, index) => ({
        place: index + 1,
        fields: [
          {name: `through${index}`, label: 'Charges up to', type: 'date'},
          {
            name: `createdAt${index}`,
            label: 'Created at (UTC)',
            type: 'datetime-local',
          },
        ].map(field => fieldView(field, values)),
      })),
    });
  };
  const preHandler = async (request, reply) => {
    if (!request.settings.restoredFrom) {
      return reply.goTo(INVOICES);
    }
  };

  app.get('/invoices/resume', {preHandler}, (request, reply) =>
    showForm(request, reply),
  );

  app.post('/invoices/resume', {preHandler}, async (request, reply) => {
    if ('adds' in request.body) {
      return showForm(request, reply);
    }
    const refusal = await catchRefusal(() =>
      run(request, 'resumeInvoicing', {
        nextNumber: request.body.nextNumber,
        lostRuns: readLostRuns(request.body, false).filter(
          ({through, createdAt}) => through || createdAt,
        ),
      }),
    );
    return refusal
      ? showForm(request, reply, refusal)
      : reply.goTo(INVOICES, 'Invoicing goes on.');
  });
};
