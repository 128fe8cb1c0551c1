import * as servedLists from '../../../backend/database/servedLists';
import * as waiting from '../../../backend/database/waiting';
import * as stableRecords from '../../../backend/services/stableRecords';
import {shareStandIn} from '../../../backend/testing/standIn';
import * as merge from '../../../contract/merge';
import {simulate} from '../../testing/simulation/simulate';
import * as editables from '../database/editables';
import * as keptPackages from '../database/keptPackages';
import {updateRow} from '../database/rows';
import * as sealing from '../database/sealedPackage';

const relay = shareStandIn();
const QUICK_RUN = {
  office: 'program',
  seed: 2027,
  numRuns: 60,
  endOnFailure: true,
};

afterEach(() => jest.restoreAllMocks());

test('random histories lose nothing and double nothing', async () => {
  await expect(simulate(relay, QUICK_RUN)).resolves.toBeUndefined();
});

const DESK_RUN = {...QUICK_RUN, office: 'desk', numRuns: 30};

test('a stable that is run from the desk bills each charge once', async () => {
  await expect(simulate(relay, DESK_RUN)).resolves.toBeUndefined();
});

test('it fails when a run leaves its charges waiting', async () => {
  jest.spyOn(waiting, 'deleteWaiting').mockImplementation(() => {});
  await expect(simulate(relay, DESK_RUN)).rejects.toThrow(
    /lines do not add up|still owed/,
  );
});

const breakFunction = (module, name, replace) => {
  const original = module[name];
  jest.spyOn(module, name).mockImplementation(replace(original));
};

test.each([
  [
    'sealing leaves charges editable',
    /A charge was lost, doubled or altered/,
    () =>
      breakFunction(sealing, 'sealPackage', seal => async (sql, session) => {
        const sealed = await seal(sql, session);
        await sql.run(
          "UPDATE charges SET exportState = 'pending' WHERE exportState = 'sealed'",
        );
        return sealed;
      }),
  ],
  [
    'settling forgets an edit made in flight',
    /An edit was lost unreported/,
    () =>
      breakFunction(
        editables,
        'agreeEditable',
        () =>
          (sql, kind, {id}) =>
            updateRow(sql, `${kind}s`, id, {
              isNew: 0,
              isSealed: 0,
              previous: null,
            }),
      ),
  ],
  [
    'merging takes the whole record',
    /A copy differs from the office/,
    () =>
      breakFunction(
        merge,
        'mergeExported',
        mergeFields => (kind, held, exported) =>
          mergeFields(kind, held, {...exported, previous: undefined}),
      ),
  ],
  [
    'the overlay leaves out charges',
    /A copy differs from the office/,
    () =>
      breakFunction(stableRecords, 'stableRecords', open => (...args) => ({
        ...open(...args),
        addCharge: () => {},
      })),
  ],
  [
    'an import by changes loses a removal',
    /A copy differs from (a first import|the office)/,
    () => breakFunction(servedLists, 'removedKeys', () => () => ''),
  ],
  [
    'a package is not sent again after a restore',
    /A charge was lost, doubled or altered|An edit was lost unreported/,
    () =>
      breakFunction(
        keptPackages,
        'listKeptPackageIds',
        list =>
          async (...args) =>
            (await list(...args)).slice(1),
      ),
  ],
  [
    'an Admin is not sent a changed price',
    /A copy differs from (a first import|the office)/,
    () => breakFunction(servedLists, 'changedPrices', () => () => ''),
  ],
])('the simulation notices when %s', async (_, finding, sabotage) => {
  sabotage();
  await expect(simulate(relay, {...QUICK_RUN, numRuns: 200})).rejects.toThrow(
    finding,
  );
});
