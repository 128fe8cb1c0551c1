import {useTranslation} from 'react-i18next';

import {DateInput} from './DateInput';
import {FieldBox, FieldFrame} from './FieldFrame';
import {IconOnlyButton} from '../ActionButton';

/** A day as "YYYY-MM-DD". An optional one can be cleared, to null. */
export const DateField = ({value, onChange, isOptional, latest, ...frame}) => {
  const {t} = useTranslation();
  const {label, problem} = frame;
  return (
    <FieldFrame {...frame}>
      <FieldBox hasProblem={Boolean(problem)}>
        <DateInput
          label={label}
          value={value ?? ''}
          latest={latest}
          onChange={day => onChange(day || null)}
        />
        {isOptional && value && (
          <IconOnlyButton
            icon="close"
            label={t('common.clear', {label})}
            onPress={() => onChange(null)}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
};
