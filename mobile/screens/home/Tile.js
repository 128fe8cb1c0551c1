import {View} from 'react-native';

import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {Pill} from '../../components/StatePill';
import {Words} from '../../components/Words';
import {radius, space, themed} from '../../src/theme';

export const Tile = ({
  icon,
  title,
  status,
  statusTone = 'muted',
  badge,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Card
      accessibilityLabel={title}
      accessibilityHint={status}
      onPress={onPress}
      style={styles.tile}>
      <View style={styles.content}>
        <View style={styles.top}>
          <View style={styles.icon}>
            <Glyph name={icon} size={26} color="primary" />
          </View>
          {badge > 0 && <Pill text={String(badge)} />}
        </View>
        <Words variant="strong">{title}</Words>
        <Words variant="caption" color={statusTone}>
          {status}
        </Words>
      </View>
    </Card>
  );
};

const useStyles = themed(colors => ({
  tile: {flexBasis: '40%', flexGrow: 1},
  content: {padding: 14, gap: space.xxs},
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: space.xl,
  },
  icon: {
    padding: 9,
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
}));
