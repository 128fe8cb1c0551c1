import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {CardRow} from '../../components/Row';
import {joinDetails} from '../../src/locales/format';
import {
  showAge,
  showBalanceOf,
  showName,
  showWord,
} from '../../src/locales/phrases';

/** `reason` is what a search matched, if not the name. The row does not say that twice. */
export const HorseRow = memo(({horse, reason, navigation}) => {
  const {t} = useTranslation();
  const {id, name, sex, age, location, status, dam} = horse;
  const {mainOwner, ownerCount, hasNamesake} = horse;
  const matched = reason?.field;
  const otherOwners = ownerCount > 1 ? ` +${ownerCount - 1}` : '';
  const owners =
    ownerCount > 0
      ? (mainOwner ?? t('horse.removedOwner')) + otherOwners
      : t('horse.noOwner');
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
          matched !== 'location' && location,
        ),
        hasNamesake && dam && matched !== 'dam' && t('horse.outOf', {dam}),
        !(matched === 'owner' && ownerCount === 1) && owners,
      ]}
      highlight={reason && t(`matched.${matched}`, {text: reason.text})}
      value={showBalanceOf(horse)}
      onPress={() => navigation.navigate('HorseDetail', {id})}
    />
  );
});
