import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from './TextField';
import {IconOnlyButton} from '../ActionButton';

/** A password, with a button that shows it. */
export const MaskedField = ({label, ...field}) => {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconOnlyButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'password.hide' : 'password.show', {
            label: label.toLowerCase(),
          })}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
};
