import {FIELD_HEIGHT, radius, type, useColors} from '../../src/theme';

export const DateInput = ({label, value, latest, onChange}) => {
  const {text: color} = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest ?? '9999-12-31'}
      onChange={event => onChange(event.target.value)}
      style={{...INPUT_STYLE, color}}
    />
  );
};

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: FIELD_HEIGHT - 2,
  padding: '0 14px',
  border: 0,
  borderRadius: radius.field,
  background: 'none',
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
};
