import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {space} from '../src/theme';
import {Card} from './Card';
import {Words} from './Words';

export const SectionLabel = ({children}) => (
  <Words variant="label" color="muted" role="heading" style={styles.label}>
    {children}
  </Words>
);

/** Rows grouped in one card under a small label. Without rows it shows `emptyText`, if any. */
export const Section = ({label, emptyText, children}) => {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0 && !emptyText) {
    return null;
  }
  return (
    <View>
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
        {rows.length === 0 && (
          <Words color="muted" style={styles.empty}>
            {emptyText}
          </Words>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {marginBottom: 6},
  divider: {marginHorizontal: 14},
  empty: {paddingHorizontal: 14, paddingVertical: space.md},
});
