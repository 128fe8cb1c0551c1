import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchChoiceField} from './SearchChoiceField';
import {useHorseNames} from '../../src/hooks/horses';
import {joinDetails} from '../../src/locales/format';
import {showName} from '../../src/locales/phrases';

export const HorseField = ({missingName, ...field}) => {
  const {t} = useTranslation();
  const {data: horses} = useHorseNames();
  const options = useMemo(
    () =>
      (horses ?? []).map(
        ({id, name, searchKey, isActive, hasNamesake, dam, location}) => ({
          value: id,
          name,
          searchKey,
          label: joinDetails(
            showName(name),
            hasNamesake && (dam ? t('horse.outOf', {dam}) : location),
            !isActive && t('horse.notActive'),
          ),
        }),
      ),
    [horses, t],
  );
  return (
    <SearchChoiceField
      label={t('field.horseId')}
      searchLabel={t('horse.find')}
      missingLabel={horses ? missingName || t('horse.removedHorse') : ''}
      options={options}
      {...field}
    />
  );
};
