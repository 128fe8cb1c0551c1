import {Picker} from '@react-native-picker/picker';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';

import {FIELD_HEIGHT, radius, themed, type, useColors} from '../../src/theme';
import {ActionButton, IconOnlyButton} from '../ActionButton';
import {FieldButton} from './FieldButton';
import {FieldBox, FieldFrame} from './FieldFrame';
import {Icon} from '../Icon';
import {Dialog} from '../layout/Dialog';

// On iOS the picker is a tall wheel, so it opens in a dialog.
const WheelButton = ({label, text, isArrowOnly, children}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const close = () => setIsOpen(false);
  return (
    <>
      {isArrowOnly ? (
        <IconOnlyButton icon="menu-down" label={label} onPress={open} />
      ) : (
        <FieldButton
          label={label}
          text={text}
          icon="menu-down"
          onPress={open}
        />
      )}
      {isOpen && (
        <Dialog
          title={label}
          onClose={close}
          buttons={<ActionButton label={t('common.done')} onPress={close} />}>
          {children}
        </Dialog>
      )}
    </>
  );
};

/**
 * One of `options`, each `{value, label}`. They must include the present value,
 * or iOS would show the first instead. `isArrowOnly` is for a box whose
 * neighbour shows the choice.
 */
export const ChoiceBox = ({
  label,
  value,
  options,
  onChange,
  problem,
  isArrowOnly,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const items = useMemo(
    () =>
      options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      )),
    [options],
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      // Android reports "nothing selected" as null, which is no choice of the user's.
      onValueChange={chosen =>
        chosen !== null && chosen !== value && onChange(chosen)
      }
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      dropdownIconColor={colors.secondary}
      itemStyle={{color: colors.text}}
      style={
        !isWheel && [
          styles.dropdown,
          Platform.OS === 'web' && styles.inBrowser,
          isArrowOnly && styles.overArrow,
        ]
      }>
      {items}
    </Picker>
  );

  return (
    <FieldBox
      isFocused={isFocused}
      hasProblem={Boolean(problem)}
      style={isArrowOnly && styles.square}>
      {isWheel ? (
        <WheelButton
          label={label}
          text={options.find(option => option.value === value)?.label}
          isArrowOnly={isArrowOnly}>
          {picker}
        </WheelButton>
      ) : (
        <>
          {isArrowOnly && <Icon name="menu-down" />}
          {picker}
        </>
      )}
    </FieldBox>
  );
};

/** The same under its label. */
export const ChoiceField = ({anchorRef, ...box}) => (
  <FieldFrame label={box.label} problem={box.problem} anchorRef={anchorRef}>
    <ChoiceBox {...box} />
  </FieldFrame>
);

const useStyles = themed(colors => ({
  dropdown: {flex: 1, minHeight: FIELD_HEIGHT - 2, color: colors.text},
  square: {width: FIELD_HEIGHT, justifyContent: 'center'},
  // Unseen, the picker still takes the tap.
  overArrow: {position: 'absolute', width: '100%', opacity: 0},
  inBrowser: {
    outlineWidth: 0,
    outlineStyle: 'solid',
    minWidth: 0,
    marginRight: 10,
    paddingLeft: 10,
    borderWidth: 0,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
}));
