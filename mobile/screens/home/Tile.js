import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/StatePill';
import {Tappable} from '../../components/Tappable';
import {radius, space, themed, useIsCramped} from '../../src/theme';

export const Tile = ({
  icon,
  title,
  status,
  statusTone = 'muted',
  badge,
  onPress,
}) => {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Card style={styles.tile}>
      <View aria-hidden style={styles.content}>
        <View style={[styles.top, isCramped && styles.closeTop]}>
          <View style={styles.icon}>
            <Icon name={icon} size={26} color="primary" />
          </View>
          {badge > 0 && <Pill text={String(badge)} />}
        </View>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={statusTone}>
          {status}
        </AppText>
      </View>
      {/* The button lies over the words, so that its name is the title alone. */}
      <Tappable
        accessibilityLabel={title}
        accessibilityHint={status}
        onPress={onPress}
        style={StyleSheet.absoluteFill}>
        <View />
      </Tappable>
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
  closeTop: {marginBottom: space.xs},
  icon: {
    padding: 9,
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
}));
