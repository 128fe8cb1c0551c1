import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {space} from '../../src/theme';
import {IconOnlyButton} from '../ActionButton';
import {Icon} from '../Icon';
import {FieldMessage} from './FieldFrame';
import {InputBox} from './InputBox';

/** What is typed here can become a new record's name, so it keeps to that name's `limit`. */
export const SearchField = ({label, value, onChange, limit, ...input}) => {
  const {t} = useTranslation();
  const [cut, setCut] = useState();
  const name = label ?? t('common.search');
  const change = (text, how) => {
    setCut(how);
    onChange(text);
  };
  return (
    <View>
      <InputBox
        accessibilityLabel={name}
        placeholder={name}
        value={value}
        onChange={change}
        limit={limit}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        before={
          <View style={styles.lens}>
            <Icon name="magnify" size={20} color="muted" />
          </View>
        }
        after={
          value !== '' && (
            <IconOnlyButton
              icon="close"
              label={t('common.clearSearch')}
              onPress={() => change('')}
            />
          )
        }
        {...input}
      />
      {cut && value !== '' && (
        <FieldMessage
          notice={t(
            cut === 'pasted' ? 'entry.shortened' : 'entry.limitReached',
            {limit},
          )}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  lens: {paddingLeft: space.md},
  input: {paddingLeft: space.sm},
});
