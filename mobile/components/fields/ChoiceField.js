import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';

import {FIELD_HEIGHT, radius, themed, type, useColors} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {FieldButton} from './FieldButton';
import {FieldBox, FieldFrame} from './FieldFrame';
import {Dialog} from '../layout/Dialog';

// On iOS the picker is a tall wheel, so it opens in a dialog.
const WheelButton = ({label, text, children}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const close = () => setIsOpen(false);
  return (
    <>
      <FieldButton label={label} text={text} icon="menu-down" onPress={open} />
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
 * or iOS would show the first instead.
 */
export const ChoiceBox = ({label, value, options, onChange, problem}) => {
  const styles = useStyles();
  const colors = useColors();
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      // Android reports "nothing selected" as null, which is no choice of the user's.
      onValueChange={chosen =>
        chosen !== null && chosen !== value && onChange(chosen)
      }
      dropdownIconColor={colors.secondary}
      itemStyle={{color: colors.text}}
      style={
        !isWheel && [styles.dropdown, Platform.OS === 'web' && styles.inBrowser]
      }>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldBox hasProblem={Boolean(problem)}>
      {isWheel ? (
        <WheelButton
          label={label}
          text={options.find(option => option.value === value)?.label}>
          {picker}
        </WheelButton>
      ) : (
        picker
      )}
    </FieldBox>
  );
};

/** The same under its label. `above` goes between label and box. */
export const ChoiceField = ({anchorRef, above, ...box}) => (
  <FieldFrame label={box.label} problem={box.problem} anchorRef={anchorRef}>
    {above}
    <ChoiceBox {...box} />
  </FieldFrame>
);

const useStyles = themed(colors => ({
  dropdown: {flex: 1, minHeight: FIELD_HEIGHT - 2, color: colors.text},
  inBrowser: {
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
