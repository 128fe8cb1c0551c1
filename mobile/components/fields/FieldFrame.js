import {View} from 'react-native';

import {showProblem} from '../../src/locales/phrases';
import {FIELD_HEIGHT, radius, space, themed} from '../../src/theme';
import {AppText} from '../AppText';
import {useFreeSide} from './FieldPair';
import {useAnnouncement} from '../feedback/useAnnouncement';

/** The bordered box that every kind of field sits in. */
export const FieldBox = ({isFocused, hasProblem, style, children}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasProblem && styles.wrong,
        style,
      ]}>
      {children}
    </View>
  );
};

/** The line under a field. It is always there, so that a notice moves nothing. */
export const FieldMessage = ({problem, notice, hint}) => {
  const styles = useStyles();
  const message = problem ? showProblem(problem) : notice;
  const side = useFreeSide(Boolean(message));
  const tone = problem ? 'error' : 'pending';
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={[styles.message, !problem && styles[side]]}>
      <AppText
        variant="caption"
        color={message ? tone : 'muted'}
        style={!problem && side === 'end' && styles.endText}>
        {message || hint || '\u00a0'}
      </AppText>
    </View>
  );
};

/** A label above a field, with `aside` at its right, and the message line below. */
export const FieldFrame = ({
  label,
  aside,
  asideTone = 'muted',
  problem,
  notice,
  hint,
  anchorRef,
  children,
}) => {
  const styles = useStyles();
  return (
    <View ref={anchorRef} collapsable={false}>
      <View style={styles.labelLine}>
        <AppText variant="label" color="muted" aria-hidden style={styles.label}>
          {label}
        </AppText>
        {aside ? (
          <AppText variant="badge" color={asideTone}>
            {aside}
          </AppText>
        ) : null}
      </View>
      {children}
      <FieldMessage problem={problem} notice={notice} hint={hint} />
    </View>
  );
};

const useStyles = themed(colors => ({
  labelLine: {flexDirection: 'row', gap: space.sm, marginBottom: space.xs},
  label: {flex: 1},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.controlEdge,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  wrong: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
  message: {paddingTop: space.xxs},
  // Under a half-width field, a notice runs on under a silent neighbour instead of wrapping.
  start: {width: '200%'},
  end: {width: '200%', alignSelf: 'flex-end'},
  endText: {textAlign: 'right'},
}));
