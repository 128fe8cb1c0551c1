import {View} from 'react-native';

import {showName} from '../../src/locales/phrases';
import {radius, space, themed} from '../../src/theme';
import {AppText} from '../AppText';
import {InitialsDisc} from '../InitialsDisc';
import {StatePill} from '../StatePill';

const DISC_SIZE = 84;

/** The tinted band, large disc and name at the top of a detail Page. */
export const DetailHead = ({record: {name, changeState}, summary}) => {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <View style={styles.band} />
      <View style={styles.ring}>
        <InitialsDisc name={name} size={DISC_SIZE} />
      </View>
      <AppText
        variant="display"
        role="heading"
        selectable
        style={styles.centred}>
        {showName(name)}
      </AppText>
      {summary ? (
        <AppText variant="detail" color="secondary" style={styles.centred}>
          {summary}
        </AppText>
      ) : null}
      <StatePill state={changeState} />
    </View>
  );
};

const useStyles = themed(colors => ({
  head: {alignItems: 'center', gap: space.xs, paddingTop: space.xs},
  band: {
    position: 'absolute',
    top: -space.lg,
    left: -space.lg,
    right: -space.lg,
    height: 64,
    backgroundColor: colors.primaryTint,
  },
  ring: {padding: 3, borderRadius: radius.pill, backgroundColor: colors.page},
  centred: {textAlign: 'center', maxWidth: '100%'},
}));
