import {View} from 'react-native';

import {AppText} from './AppText';
import {Card} from './Card';
import {showCount} from '../src/locales/format';
import {space, themed, useIsCramped} from '../src/theme';

/** Four counts side by side, each `{label, count, details}`. */
export const CountStrip = ({counts}) => {
  const styles = useStyles();
  const perLine = useIsCramped() ? 2 : counts.length;
  return (
    <Card style={styles.strip}>
      {counts.map(({label, count, details = []}, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.cell,
            {width: `${100 / perLine}%`},
            index % perLine > 0 && styles.afterCell,
            index >= perLine && styles.belowCell,
          ]}>
          <AppText variant="bigFigure" color="primary">
            {showCount(count)}
          </AppText>
          {[label, ...details].map(line => (
            <AppText
              key={line}
              variant="caption"
              color="secondary"
              style={styles.label}>
              {line}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
};

const useStyles = themed(colors => ({
  strip: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderColor: colors.border,
  },
  afterCell: {borderLeftWidth: 1},
  belowCell: {borderTopWidth: 1},
  label: {textAlign: 'center'},
}));
