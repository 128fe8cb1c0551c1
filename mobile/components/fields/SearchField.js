import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isBlank} from '../../../contract/characters.js';
import {space} from '../../src/theme';
import {IconOnlyButton} from '../ActionButton';
import {Icon} from '../Icon';
import {FieldMessage} from './FieldFrame';
import {InputBox} from './InputBox';

/** What is typed here can become a new record's name, so it keeps to that name's `limit`. */
export const SearchField = ({label, value, onChange, limit, ...input}) => {
  const {t} = useTranslation();
  const [lastCut, setLastCut] = useState(null);
  const cut = lastCut?.text === value && lastCut.cut;
  const name = label ?? t('common.search');
  const change = (text, how) => {
    setLastCut({text, cut: how});
    onChange(isBlank(text) ? '' : text);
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
            cut === 'shortened' ? 'entry.shortened' : 'entry.limitReached',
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
