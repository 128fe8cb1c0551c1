import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RECORD_ROUTES} from './recordRoutes';
import {LISTS} from '../../../contract/fields.js';
import {ActionButton} from '../../components/ActionButton';
import {CountStrip} from '../../components/CountStrip';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {showEdits} from '../../src/locales/editText';
import {joinDetails} from '../../src/locales/format';
import {showName, showWord} from '../../src/locales/phrases';
import {lineRow} from '../charges/chargeRows';

const editableRow = summarise => record => ({
  title: showName(record.name),
  state: record.changeState,
  details: [showEdits(record.edits) || summarise(record)],
});

const ROWS = {
  horse: editableRow(horse => joinDetails(showWord(horse.sex), horse.location)),
  owner: editableRow(owner => joinDetails(owner.phone, owner.email)),
  charge: (line, navigation) => {
    const row = lineRow(line, navigation);
    return {...row, state: row.state === 'pending' ? undefined : row.state};
  },
  note: note => ({title: note.horseName, details: [note.subject]}),
};

const PendingSection = ({kind, page: {records, hasMore}, onMore}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section label={t(`list.${LISTS[kind]}`)}>
      {records.map(record => (
        <Row
          key={record.id}
          onPress={() =>
            navigation.navigate(RECORD_ROUTES[kind], {id: record.id})
          }
          {...ROWS[kind](record, navigation)}
        />
      ))}
      {hasMore && (
        <ActionButton
          look="link"
          label={t('common.showMore')}
          onPress={onMore}
        />
      )}
    </Section>
  );
};

export const PendingRecords = ({pages, onMore}) => {
  const {t} = useTranslation();
  const kinds = Object.keys(ROWS).map(kind => [kind, LISTS[kind]]);
  const countsByState = page =>
    ['added', 'changed']
      .filter(state => page[state] > 0)
      .map(state => t(`import.${state}`, {number: page[state]}));

  return (
    <>
      <CountStrip
        counts={kinds.map(([, list]) => ({
          label: t(`list.${list}`),
          count: pages[list].count,
          details: countsByState(pages[list]),
        }))}
      />
      {kinds.map(([kind, list]) => (
        <PendingSection
          key={kind}
          kind={kind}
          page={pages[list]}
          onMore={onMore}
        />
      ))}
    </>
  );
};
