import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RECORD_ROUTES} from './recordRoutes';
import {ActionButton} from '../../components/ActionButton';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useExportRemarks} from '../../src/hooks/exporting';
import {capitalise, joinDetails, showDays} from '../../src/locales/format';
import {
  showChargeName,
  showCounts,
  showFieldValue,
  showSomeNames,
} from '../../src/locales/phrases';
import {gather} from '../../src/rules/groups';

const explain = (t, {field, lost, kept, code, message, owners}) => {
  if (field) {
    return t(code ? 'export.superseded' : 'export.overwritten', {
      field: t(`field.${field}`),
      lost: showFieldValue(field, lost),
      kept: showFieldValue(field, kept),
    });
  }
  const names = (owners ?? []).map(({name}) => name).filter(Boolean);
  return [names.join(', '), t(`warning.${code}`, {defaultValue: message})]
    .filter(Boolean)
    .join(': ');
};

const Remark = ({remark}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, id, name, horseName, date} = remark;
  // A charge without a description is named by its id, which tells a user nothing.
  const text = name === id ? '' : name;
  const what =
    kind === 'charge' ? showChargeName({...remark, description: text}) : text;
  return (
    <Row
      title={horseName || what || t('charge.title')}
      details={[
        joinDetails(horseName && what, date && showDays(remark)),
        explain(t, remark),
      ]}
      onPress={() => navigation.navigate(RECORD_ROUTES[kind], {id})}
    />
  );
};

/** One warning that several charges of a batch got. */
const BatchRemark = ({remarks}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [{batchId, itemCode, itemName}] = remarks;
  const names = [...new Set(remarks.map(({horseName}) => horseName))];
  return (
    <Row
      title={joinDetails(
        itemName || itemCode,
        t('count.charges', {count: remarks.length}),
      )}
      details={[showSomeNames(names), explain(t, remarks[0])]}
      onPress={() => navigation.navigate('ChargeBatch', {batchId})}
    />
  );
};

const Resent = ({resends}) => {
  const {t} = useTranslation();
  const totals = {};
  for (const [list, count] of resends.flatMap(({counts}) =>
    Object.entries(counts),
  )) {
    totals[list] = (totals[list] ?? 0) + count;
  }
  return (
    <Row
      title={t('resend.title', {count: resends.length})}
      details={[t('resend.why', {what: capitalise(showCounts(totals))})]}
    />
  );
};

/** What exports overwrote, were warned of or sent again, until a user has read it. */
export const ExportRemarks = () => {
  const {t} = useTranslation();
  const {remarks, markRead} = useExportRemarks();
  const resends = remarks.filter(({code}) => code === 'resent');

  return (
    remarks.length > 0 && (
      <Section label={t('export.remarks')}>
        {resends.length > 0 && <Resent resends={resends} />}
        {gather(
          remarks.filter(({code}) => code !== 'resent'),
          ({batchId, itemCode, code}) =>
            batchId && `${batchId} ${itemCode} ${code}`,
        ).map(alike =>
          alike.length > 1 ? (
            <BatchRemark key={alike[0].number} remarks={alike} />
          ) : (
            <Remark key={alike[0].number} remark={alike[0]} />
          ),
        )}
        <ActionButton
          look="link"
          label={t('export.remarksRead')}
          onPress={markRead}
        />
      </Section>
    )
  );
};
