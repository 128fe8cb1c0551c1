import {useRef, useState} from 'react';
import {Platform} from 'react-native';

import {countCharacters} from '../../../contract/characters.js';
import {fitEdit} from '../../src/rules/textEdit';

const IS_WEB = Platform.OS === 'web';

const cursorAt = at => ({start: at, end: at});

/**
 * The props that hold a TextInput to `rules` (those of `fitEdit`) and keep its
 * cursor in place. Without a `limit`, text is left alone.
 */
export const useLimitedInput = ({value, onChange, ...rules}) => {
  // What the last edit became, if that is not what was typed.
  const [rewrite, setRewrite] = useState(null);
  const [isLocked, setIsLocked] = useState(false);
  const known = useRef({}).current;

  const handleText = after => {
    const {selection, cursorAfterEdit} = known;
    const {text, cursor, cut} = rules.limit
      ? fitEdit({
          ...rules,
          before: value,
          after,
          selection,
          cursor: cursorAfterEdit,
        })
      : {text: after};
    const placed = cursor === undefined ? null : cursorAt(cursor);
    known.selection = placed;
    known.cursorAfterEdit = undefined;
    // A phone goes on to report the cursor in the text that was just turned down.
    known.staleCursor = placed && !IS_WEB ? cursorAfterEdit : null;
    setRewrite(placed && {text, selection: placed});
    setIsLocked(cut === 'refused' && cursor === text.length);
    onChange(text, cut);
  };

  const handleSelection = ({nativeEvent: {selection}}) => {
    const start = Math.min(selection.start, selection.end);
    const end = Math.max(selection.start, selection.end);
    const {staleCursor, selection: last} = known;
    known.staleCursor = null;
    if (start === end && end === staleCursor) {
      return;
    }
    // Android collapses a selection to its end just before replacing it.
    const mayBeReplaced = start === last?.end && last.start < last.end;
    known.selection = mayBeReplaced ? null : {start, end};
    setRewrite(null);
    setIsLocked(was => was && start === value.length);
  };

  return {
    value,
    selection: rewrite?.text === value ? rewrite.selection : undefined,
    // Native maxLength cuts pastes and corrections unseen, and blocks a syllable
    // that is still being composed. So it waits until a key has been refused at
    // the end of a full field, and only keeps the next ones from flickering.
    maxLength:
      !IS_WEB && isLocked && countCharacters(value) >= rules.limit
        ? value.length
        : undefined,
    onChange: ({nativeEvent, target}) => {
      known.cursorAfterEdit = IS_WEB
        ? target.selectionEnd
        : nativeEvent.selection?.end;
    },
    onChangeText: handleText,
    onSelectionChange: handleSelection,
  };
};
