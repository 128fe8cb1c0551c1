import {useState} from 'react';
import {Keyboard} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {FieldButton} from './FieldButton';
import {showCalendarDate} from '../../src/locales/format';
import {fromDateText, toDateText} from '../../src/rules/dates';

/** The inside of a date field. Its value is "YYYY-MM-DD". */
export const DateInput = ({label, value, latest, onChange}) => {
  const [shownDate, setShownDate] = useState(() => fromDateText(value));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        text={showCalendarDate(value)}
        icon="calendar"
        onPress={() => {
          Keyboard.dismiss();
          setShownDate(fromDateText(value));
          setIsOpen(true);
        }}
      />
      <DateTimePickerModal
        isVisible={isOpen}
        mode="date"
        date={shownDate}
        maximumDate={latest ? fromDateText(latest) : undefined}
        onCancel={() => setIsOpen(false)}
        onConfirm={date => {
          setIsOpen(false);
          onChange(toDateText(date));
        }}
      />
    </>
  );
};
