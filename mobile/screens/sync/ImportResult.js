import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RECORD_ROUTES} from './recordRoutes';
import {CountStrip} from '../../components/CountStrip';
import {Outcome} from '../../components/feedback/Outcome';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {joinDetails, showTime} from '../../src/locales/format';
import {showName} from '../../src/locales/phrases';

const SHOWN_LISTS = ['horses', 'owners', 'chargeItems', 'charges'];

const NAMED_LISTS = {horses: RECORD_ROUTES.horse, owners: RECORD_ROUTES.owner};

const NamedChanges = ({list, named, added, changed, removed}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unnamed = added + changed + removed - named.length;
  return (
    <Section label={t(`list.${list}`)}>
      {named.map(({effect, id, name}) => (
        <Row
          key={id}
          title={showName(name)}
          state={effect}
          onPress={
            effect === 'removed'
              ? undefined
              : () => navigation.navigate(NAMED_LISTS[list], {id})
          }
        />
      ))}
      {unnamed > 0 && <Row title={t('import.more', {number: unnamed})} />}
    </Section>
  );
};

/** `children` go under the headline, ahead of the counts. */
export const ImportResult = ({lists, snapshotAt, isFirst, children}) => {
  const {t} = useTranslation();
  const summaries = SHOWN_LISTS.map(list => ({
    label: t(`list.${list}`),
    count: lists[list].total,
    differences: joinDetails(
      ...['added', 'changed', 'removed'].map(
        effect =>
          lists[list][effect] > 0 &&
          t(`import.${effect}`, {number: lists[list][effect]}),
      ),
    ),
  }));

  return (
    <>
      <Outcome
        icon="check-bold"
        tone="success"
        title={t('import.complete')}
        hint={t('import.snapshotOf', {time: showTime(snapshotAt)})}
      />
      {children}
      <CountStrip counts={summaries} />
      {!isFirst && (
        <Section
          label={t('import.since')}
          emptyText={t('import.nothingChanged')}>
          {summaries.map(
            ({label, differences}) =>
              differences && (
                <Row key={label} title={label} value={differences} />
              ),
          )}
        </Section>
      )}
      {!isFirst &&
        Object.keys(NAMED_LISTS).map(list => (
          <NamedChanges key={list} list={list} {...lists[list]} />
        ))}
    </>
  );
};
