import {useRef, useState} from 'react';
import {Platform, TextInput} from 'react-native';

import {FieldBox} from './FieldFrame';
import {countCharacters} from '../../../contract/characters.js';
import {fitEdit} from '../../src/rules/textEdit';
import {FIELD_HEIGHT, space, themed, type, useColors} from '../../src/theme';

const IS_WEB = Platform.OS === 'web';

/**
 * The app's only raw text input. It holds each edit to `limit`, and tells
 * `onChange(text, cut)` whether something typed or pasted did not fit.
 */
export const InputBox = ({
  value,
  onChange,
  limit,
  clean,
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
  const [hasSelection, setHasSelection] = useState(false);
  const [placedCursor, setPlacedCursor] = useState();
  const selection = useRef(null);

  const handleText = typed => {
    const {text, cursor, cut} = limit
      ? fitEdit({
          before: value,
          after: typed,
          selection: selection.current,
          limit,
          clean,
        })
      : {text: typed};
    selection.current = null;
    setPlacedCursor(
      cursor === undefined ? undefined : {start: cursor, end: cursor},
    );
    onChange(text, cut);
  };

  const handleSelection = ({nativeEvent}) => {
    const {start, end} = nativeEvent.selection;
    selection.current = {
      start: Math.min(start, end),
      end: Math.max(start, end),
    };
    setHasSelection(start !== end);
    setPlacedCursor(undefined);
  };

  const handleFocus = hasFocus => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };

  // Native maxLength would cut a paste unseen. It is set only when nothing can
  // fit anyway, so that a key pressed in a full field does not flicker.
  const isFull = !IS_WEB && !hasSelection && countCharacters(value) >= limit;

  return (
    <FieldBox isFocused={isFocused} hasProblem={hasProblem} style={boxStyle}>
      {before}
      <TextInput
        ref={inputRef}
        value={value}
        onChangeText={handleText}
        selection={placedCursor}
        onSelectionChange={handleSelection}
        maxLength={isFull ? value.length : undefined}
        // In a browser this prop selects late, which could swallow the first digit typed.
        selectTextOnFocus={selectsOnFocus && !IS_WEB}
        onFocus={event => {
          if (selectsOnFocus && IS_WEB) {
            event.target.select();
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
