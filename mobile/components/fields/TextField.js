import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {FieldFrame} from './FieldFrame';
import {InputBox} from './InputBox';
import {
  asMultiline,
  asOneLine,
  countCharacters,
} from '../../../contract/characters.js';

const COUNTER_FROM = 0.8;

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** A labelled text field that keeps to `limit`. Without one, as for a password, text is left alone. */
export const TextField = ({
  label,
  value,
  onChange,
  limit,
  isLongText,
  problem,
  hint,
  anchorRef,
  onFocusChange,
  ...input
}) => {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [lastCut, setLastCut] = useState(null);
  // An input would drop the line breaks in the office's text, and join its words.
  const shown = limit && !isLongText ? asOneLine(value) : value;
  const used = countCharacters(shown);
  // The office's text may be over the limit. It wraps, so that all of it shows.
  const [wraps] = useState(used > limit);

  const cut = lastCut?.text === shown ? lastCut.cut : undefined;
  const notices = [
    [used > limit && (isFocused || cut), 'entry.overLimit'],
    [cut === 'shortened', 'entry.shortened'],
    [cut || (used === limit && isFocused), 'entry.limitReached'],
  ];
  const notice = notices.find(([applies]) => applies)?.[1];
  const showsCounter = isLongText || used >= limit * COUNTER_FROM;

  return (
    <FieldFrame
      label={label}
      aside={showsCounter && t('entry.counter', {used, limit})}
      asideTone={used >= limit ? 'pending' : 'muted'}
      problem={problem}
      notice={notice && t(notice, {limit})}
      hint={hint}
      anchorRef={anchorRef}>
      <InputBox
        accessibilityLabel={label}
        value={shown}
        limit={limit}
        hasProblem={Boolean(problem)}
        onChange={(text, how) => {
          setLastCut({text, cut: how});
          onChange(text === shown ? value : text, how);
        }}
        onFocusChange={hasFocus => {
          setIsFocused(hasFocus);
          onFocusChange?.(hasFocus);
        }}
        {...(wraps && {multiline: true, style: styles.wrapping})}
        {...input}
        {...(isLongText && {
          multiline: true,
          clean: asMultiline,
          onNext: undefined,
          style: styles.longText,
        })}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // On a phone, a multiline input grows with its text by itself.
  wrapping: Platform.select({web: {fieldSizing: 'content'}, default: {}}),
  longText: {minHeight: 132, textAlignVertical: 'top'},
});
