import {useTranslation} from 'react-i18next';

import {Row} from './Row';
import {showAmount, showTime} from '../src/locales/format';

export const BalanceRow = ({record: {balance, pricesAt}}) => {
  const {t} = useTranslation();
  return (
    <Row
      title={t('common.balance')}
      details={[
        pricesAt
          ? t('common.asOf', {time: showTime(pricesAt)})
          : t('common.noPrices'),
      ]}
      value={showAmount(balance)}
    />
  );
};
