import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FieldFrame, FieldMessage} from './FieldFrame';
import {InputBox} from './InputBox';
import {withoutInvisibles} from '../../../contract/characters.js';
import {NUMBER_LIMITS, NUMBER_TEXT_LIMIT} from '../../../contract/limits.js';
import {readNumber} from '../../src/rules/typedNumbers';

const withoutSpaces = text => withoutInvisibles(text).replace(/\s/g, '');

const YEAR = {
  notice: 'entry.yearFull',
  rules: {
    limit: String(NUMBER_LIMITS.foalYear.max).length,
    clean: withoutSpaces,
  },
};
const AMOUNT = {
  notice: 'entry.numberTooLong',
  rules: {
    limit: NUMBER_TEXT_LIMIT,
    clean: withoutInvisibles,
    isAllOrNothing: true,
  },
};

/**
 * A field for one of NUMBER_LIMITS. It keeps the text as typed and explains a
 * wrong one, since cutting a number would make another number. Only a year
 * stops at its last digit. `renderRow` lays the bare input out in a row, in
 * place of the label above it.
 */
export const NumberField = ({
  name,
  label,
  aside,
  value,
  onChange,
  problem,
  anchorRef,
  renderRow,
  ...input
}) => {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [cutText, setCutText] = useState(null);
  const [isTouched, setIsTouched] = useState(false);
  const {notice, rules} = name === 'foalYear' ? YEAR : AMOUNT;

  const message = {
    problem:
      problem ??
      (isTouched && !isFocused ? readNumber(name, value).problem : undefined),
    notice: cutText === value ? t(notice) : undefined,
  };
  const box = (
    <InputBox
      accessibilityLabel={label}
      value={value}
      {...rules}
      hasProblem={Boolean(message.problem)}
      inputMode={NUMBER_LIMITS[name].decimals > 0 ? 'decimal' : 'numeric'}
      selectsOnFocus
      onFocusChange={setIsFocused}
      onChange={(text, cut) => {
        setIsTouched(true);
        setCutText(cut ? text : null);
        onChange(text);
      }}
      {...input}
      style={[styles.digits, input.style]}
    />
  );

  return renderRow ? (
    <View ref={anchorRef} collapsable={false}>
      {renderRow(
        box,
        (message.problem || message.notice) && <FieldMessage {...message} />,
      )}
    </View>
  ) : (
    <FieldFrame label={label} aside={aside} anchorRef={anchorRef} {...message}>
      {box}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
