import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import {themed, useColors} from '../../src/theme';

/** A bar that is `fraction` full, or keeps moving without one. Text beside it say the same. */
export const Meter = ({fraction, tone = 'primary'}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <ProgressBar
        progress={Math.min(1, fraction ?? 0)}
        indeterminate={fraction === undefined}
        color={useColors()[tone]}
        style={styles.track}
      />
    </View>
  );
};

const useStyles = themed(colors => ({
  track: {height: 6, borderRadius: 3, backgroundColor: colors.border},
}));
