import {AppText} from './AppText';
import {Tappable} from './Tappable';
import {TOUCH_SIZE, radius, space, themed, useIsCramped} from '../src/theme';

/** A suggestion to tap or, given `isSelected`, one choice of a filter. */
export const Chip = ({label, isSelected, onPress}) => {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Tappable
      name={label}
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isCramped && styles.narrow,
        isSelected && styles.selected,
      ]}>
      <AppText variant="action" color={isSelected ? 'primary' : 'secondary'}>
        {label}
      </AppText>
    </Tappable>
  );
};

const useStyles = themed(colors => ({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.controlEdge,
    backgroundColor: colors.card,
  },
  narrow: {paddingHorizontal: space.sm},
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
