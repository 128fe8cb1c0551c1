import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {FieldFrame} from './FieldFrame';
import {InputBox} from './InputBox';
import {asMultiline, countCharacters} from '../../../contract/characters.js';

const COUNTER_FROM = 0.8;
const CHARACTERS_PER_LINE = 24;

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
  anchorRef,
  onFocusChange,
  ...input
}) => {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [lastCut, setLastCut] = useState(null);
  const used = countCharacters(value);
  // The office's text may be over the limit. It wraps, so that all of it shows.
  const [importedLines] = useState(
    used > limit ? Math.ceil(used / CHARACTERS_PER_LINE) : 0,
  );

  const cut = lastCut?.text === value ? lastCut.cut : undefined;
  const notices = [
    [used > limit && (isFocused || cut), 'entry.overLimit'],
    [cut === 'pasted', 'entry.shortened'],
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
      anchorRef={anchorRef}>
      <InputBox
        accessibilityLabel={label}
        value={value}
        limit={limit}
        hasProblem={Boolean(problem)}
        onChange={(text, how) => {
          setLastCut({text, cut: how});
          onChange(text, how);
        }}
        onFocusChange={hasFocus => {
          setIsFocused(hasFocus);
          onFocusChange?.(hasFocus);
        }}
        {...(importedLines > 0 && {multiline: true, rows: importedLines})}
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
  longText: {minHeight: 132, textAlignVertical: 'top'},
});
