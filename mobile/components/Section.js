import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {AppText} from './AppText';
import {Card} from './Card';
import {TOUCH_SIZE, space} from '../src/theme';

export const SectionHeading = ({style = styles.label, children}) => (
  <AppText variant="label" color="muted" role="heading" style={style}>
    {children}
  </AppText>
);

/** A Section's label, with a control at its right. */
export const HeadingLine = ({label, children}) => (
  <View style={styles.headingLine}>
    <SectionHeading style={styles.besideControl}>{label}</SectionHeading>
    {children}
  </View>
);

/** Rows grouped in one card under a small label. Without rows it shows `emptyText`, if any. */
export const Section = ({label, emptyText, children}) => {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0 && !emptyText) {
    return null;
  }
  return (
    <View>
      {label && <SectionHeading>{label}</SectionHeading>}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
        {rows.length === 0 && (
          <AppText color="muted" style={styles.empty}>
            {emptyText}
          </AppText>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {marginBottom: 6},
  headingLine: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    marginTop: -space.md,
  },
  besideControl: {flex: 1},
  divider: {marginHorizontal: 14},
  empty: {paddingHorizontal: 14, paddingVertical: space.md},
});
