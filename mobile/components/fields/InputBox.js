import {useRef, useState} from 'react';
import {Platform, TextInput} from 'react-native';

import {FieldBox} from './FieldFrame';
import {useLimitedInput} from './useLimitedInput';
import {plainAddress} from '../../../contract/plainAddress.js';
import {FIELD_HEIGHT, space, themed, type, useColors} from '../../src/theme';

const IS_WEB = Platform.OS === 'web';

/**
 * The app's only raw text input. It holds each edit to `limit`, and tells
 * `onChange(text, cut)` whether something typed or pasted did not fit. An
 * e-mail input keeps only the address of what is pasted.
 */
export const InputBox = ({
  value,
  onChange,
  limit,
  clean,
  isAllOrNothing,
  hasProblem,
  inputRef,
  inputMode,
  onNext,
  onFocusChange,
  before,
  after,
  boxStyle,
  style,
  selectsOnFocus,
  ...input
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const limited = useLimitedInput({
    value,
    onChange,
    limit,
    clean,
    isAllOrNothing,
    extract: inputMode === 'email' ? plainAddress : undefined,
  });

  const field = useRef(null);
  // selectTextOnFocus misses a tap on iOS. On Android and in a browser it can
  // select late, so that the next key replaces the first.
  const selectAll = () =>
    IS_WEB
      ? field.current.select()
      : field.current.setSelection(0, value.length);

  const handleFocus = hasFocus => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };

  return (
    <FieldBox isFocused={isFocused} hasProblem={hasProblem} style={boxStyle}>
      {before}
      <TextInput
        ref={view => {
          field.current = view;
          inputRef?.(view);
        }}
        {...limited}
        onFocus={() => {
          if (selectsOnFocus) {
            selectAll();
          }
          handleFocus(true);
        }}
        onBlur={() => handleFocus(false)}
        // A browser's e-mail input hides its cursor position from the page.
        inputMode={IS_WEB && inputMode === 'email' ? 'text' : inputMode}
        aria-invalid={hasProblem}
        placeholderTextColor={colors.muted}
        {...(onNext && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          blurOnSubmit: false,
          onSubmitEditing: onNext,
        })}
        style={[styles.input, style]}
        {...input}
      />
      {after}
    </FieldBox>
  );
};

const useStyles = themed(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
