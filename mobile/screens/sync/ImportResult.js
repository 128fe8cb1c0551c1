import {useTranslation} from 'react-i18next';

import {CountStrip} from '../../components/CountStrip';
import {Outcome} from '../../components/feedback/Outcome';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {joinDetails, showCount, showTime} from '../../src/locales/format';

const SHOWN_LISTS = ['horses', 'owners', 'chargeItems', 'charges'];

export const ImportResult = ({lists, snapshotAt, isFirst}) => {
  const {t} = useTranslation();
  const summaries = SHOWN_LISTS.map(list => ({
    label: t(`list.${list}`),
    count: lists[list].total,
    differences: joinDetails(
      ...['added', 'changed', 'removed'].map(
        effect =>
          lists[list][effect] > 0 &&
          t(`import.${effect}`, {number: showCount(lists[list][effect])}),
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
    </>
  );
};
