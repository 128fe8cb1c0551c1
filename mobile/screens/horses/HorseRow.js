import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {CardRow} from '../../components/Row';
import {joinDetails} from '../../src/locales/format';
import {
  showAge,
  showName,
  showPriceOf,
  showWord,
} from '../../src/locales/phrases';

export const HorseRow = memo(({horse, navigation}) => {
  const {t} = useTranslation();
  const {
    id,
    name,
    sex,
    age,
    location,
    status,
    mainOwner,
    ownerCount,
    namesakeDam,
  } = horse;
  const otherOwners = ownerCount > 1 ? ` +${ownerCount - 1}` : '';
  return (
    <CardRow
      disc={name}
      title={showName(name)}
      state={horse.changeState}
      details={[
        joinDetails(
          status !== 'active' && showWord(status),
          showWord(sex),
          showAge(age),
          location,
        ),
        namesakeDam && t('horse.outOf', {dam: namesakeDam}),
        ownerCount > 0
          ? (mainOwner ?? t('horse.removedOwner')) + otherOwners
          : t('horse.noOwner'),
      ]}
      value={
        horse.changeState === 'new' ? undefined : showPriceOf(horse, 'balance')
      }
      onPress={() => navigation.navigate('HorseDetail', {id})}
    />
  );
});
