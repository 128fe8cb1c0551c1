import {useTranslation} from 'react-i18next';

import {Row} from './Row';
import {useOffice} from '../src/hooks/office';
import {showAmount, showTime} from '../src/locales/format';

export const BalanceRow = ({record: {balance, balanceAt, pricesAt}}) => {
  const {t} = useTranslation();
  const isUnkept = useOffice() === 'desk' && balance === null && pricesAt;
  const asOf = pricesAt
    ? t('common.asOf', {time: showTime(balanceAt ?? pricesAt)})
    : t('common.noPrices');
  return (
    <Row
      title={t('common.balance')}
      details={[isUnkept ? t('common.noBalance') : asOf]}
      value={showAmount(balance)}
    />
  );
};
