import {View} from 'react-native';

import {showCount} from '../src/locales/format';
import {space, themed, useIsCramped} from '../src/theme';
import {Card} from './Card';
import {Words} from './Words';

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
          <Words variant="bigFigure" color="primary">
            {showCount(count)}
          </Words>
          {[label, ...details].map(line => (
            <Words
              key={line}
              variant="caption"
              color="secondary"
              style={styles.label}>
              {line}
            </Words>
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
