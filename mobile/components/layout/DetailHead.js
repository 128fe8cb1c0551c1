import {View} from 'react-native';

import {showName} from '../../src/locales/format';
import {radius, space, themed} from '../../src/theme';
import {InitialsDisc} from '../InitialsDisc';
import {StatePill} from '../StatePill';
import {Words} from '../Words';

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
      <Words variant="display" role="heading" selectable style={styles.centred}>
        {showName(name)}
      </Words>
      {summary ? (
        <Words variant="detail" color="secondary" style={styles.centred}>
          {summary}
        </Words>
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
