import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ListCell} from './ListCell';
import {space, useIsCramped} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';

const keyOf = ({id}) => id;

/**
 * A long list under a fixed head: heading, add button and `controls`. It goes
 * back to the top when `filterKey` changes, and otherwise keeps its place.
 * `intro` comes before the rows, and scrolls with them.
 */
export const ListPage = ({
  heading,
  add,
  controls,
  intro,
  records,
  renderRow,
  empty,
  filterKey,
  ...list
}) => {
  const isCramped = useIsCramped();
  const flashList = useRef(null);
  useEffect(() => {
    flashList.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  return (
    <>
      <View style={heading || controls ? styles.head : styles.noHead}>
        {heading && (
          <View style={styles.headingLine}>
            <AppText
              variant={isCramped ? 'title' : 'display'}
              role="heading"
              maxFontSizeMultiplier={1.3}
              style={styles.heading}>
              {heading}
            </AppText>
            {add && <ActionButton look="pill" icon="plus" {...add} />}
          </View>
        )}
        {controls}
      </View>
      {records.length > 0 ? (
        <FlashList
          ref={flashList}
          data={records}
          keyExtractor={keyOf}
          renderItem={({item, index}) => renderRow(item, index)}
          ListHeaderComponent={intro}
          CellRendererComponent={ListCell}
          contentContainerStyle={styles.rows}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{disabled: true}}
          {...list}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rows}>
          {intro}
          {empty}
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  head: {gap: 10, padding: space.lg, paddingBottom: 10},
  noHead: {height: space.lg},
  headingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  heading: {flexShrink: 1},
  rows: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
