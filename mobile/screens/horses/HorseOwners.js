import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SaleDialog} from './SaleDialog';
import {lastSaleDay} from '../../../contract/shareHistory.js';
import {ButtonRow} from '../../components/ButtonRow';
import {PagedSection} from '../../components/PagedSection';
import {Row} from '../../components/Row';
import {useLastSale} from '../../src/hooks/sales';
import {showCalendarDate, showPercent} from '../../src/locales/format';
import {showOwnerName, showShares} from '../../src/locales/phrases';
import {space} from '../../src/theme';

const RECENT_SALES = 3;

const EarlierShares = ({horse}) => {
  const {t} = useTranslation();
  const sale = useLastSale(horse);
  const [isRedating, setIsRedating] = useState(false);
  return (
    <View style={styles.history}>
      <PagedSection
        label={t('field.earlierShares')}
        records={[...horse.earlierShares].reverse()}
        rowsAtFirst={RECENT_SALES}
        renderRow={({until, ownerships}, index) => (
          <Row
            key={index}
            title={t('sale.until', {date: showCalendarDate(until)})}
            details={[showShares(ownerships)]}
          />
        )}
      />
      <ButtonRow
        buttons={[
          {label: t('sale.redate'), onPress: () => setIsRedating(true)},
          {label: t('sale.takeBack'), onPress: sale.takeBack},
        ]}
      />
      {isRedating && (
        <SaleDialog
          title={t('sale.redateTitle')}
          day={sale.day}
          findProblems={sale.findProblems}
          onDay={day => {
            setIsRedating(false);
            sale.redate(day);
          }}
          onClose={() => setIsRedating(false)}
        />
      )}
    </View>
  );
};

/** Who owns a horse, and who did before. */
export const HorseOwners = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const soldOn = lastSaleDay(horse);
  return (
    <>
      <PagedSection
        label={
          soldOn
            ? t('sale.since', {date: showCalendarDate(soldOn)})
            : t('list.owners')
        }
        emptyText={t('horse.noOwner')}
        records={horse.shares}
        renderRow={({ownerId, name, sharePercent}, index) => (
          <Row
            key={index}
            title={showOwnerName(name)}
            value={showPercent(sharePercent)}
            onPress={
              name === null
                ? undefined
                : () => navigation.navigate('OwnerDetail', {id: ownerId})
            }
          />
        )}
      />
      {soldOn && <EarlierShares horse={horse} />}
    </>
  );
};

const styles = StyleSheet.create({history: {gap: space.sm}});
