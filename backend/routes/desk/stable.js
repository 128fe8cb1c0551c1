import {formView} from './fields.js';
import {STABLE_PATH, handOverRoutes} from './handOver.js';
import {catchRefusal} from './pages.js';
import {SETTINGS, describeSetting} from '../../services/desk/settings.js';

const CHOICE_NAMES = {
  '': 'Not chosen yet',
  dmy: 'Day first: 31/12/2026',
  mdy: 'Month first: 12/31/2026',
  '01-01': '1 January',
  '07-01': '1 July',
  '08-01': '1 August',
};

const asField = ([name, setting]) => {
  const {label, range, choices, initial, isLongText} = setting;
  return {
    name,
    label,
    hint: describeSetting(setting),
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
  const run = ({user}, job, input = {}) => relay.run(user.serial, job, input);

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

  app.register(handOverRoutes, {relay});
};
