import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RECORD_ROUTES} from './recordRoutes';
import {LISTS} from '../../../contract/fields.js';
import {CountStrip} from '../../components/CountStrip';
import {PagedSection} from '../../components/PagedSection';
import {Row} from '../../components/Row';
import {joinDetails} from '../../src/locales/format';
import {showEdit, showName, showWord} from '../../src/locales/phrases';
import {enteredChargeRow} from '../charges/chargeRows';

const editableRow = summarise => record => ({
  title: showName(record.name),
  state: record.changeState,
  details: [record.edits.map(showEdit).join('\n') || summarise(record)],
});

const ROWS = {
  horse: editableRow(horse => joinDetails(showWord(horse.sex), horse.location)),
  owner: editableRow(owner => joinDetails(owner.phone, owner.email)),
  charge: charge => {
    const row = enteredChargeRow(charge);
    return {...row, state: row.state === 'pending' ? undefined : row.state};
  },
  note: note => ({title: note.horseName, details: [note.subject]}),
};

const PendingSection = ({kind, records}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedSection
      label={t(`list.${LISTS[kind]}`)}
      records={records}
      renderRow={record => (
        <Row
          key={record.id}
          {...ROWS[kind](record)}
          onPress={() =>
            navigation.navigate(RECORD_ROUTES[kind], {id: record.id})
          }
        />
      )}
    />
  );
};

export const PendingRecords = ({lists}) => {
  const {t} = useTranslation();
  const kinds = Object.keys(ROWS).map(kind => [kind, LISTS[kind]]);
  const countsByState = records =>
    Object.entries({new: 'import.added', modified: 'import.changed'}).flatMap(
      ([state, words]) => {
        const number = records.filter(
          record => record.changeState === state,
        ).length;
        return number > 0 ? [t(words, {number})] : [];
      },
    );

  return (
    <>
      <CountStrip
        counts={kinds.map(([, list]) => ({
          label: t(`list.${list}`),
          count: lists[list].length,
          details: countsByState(lists[list]),
        }))}
      />
      {kinds.map(([kind, list]) => (
        <PendingSection key={kind} kind={kind} records={lists[list]} />
      ))}
    </>
  );
};
