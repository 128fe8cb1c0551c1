import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {InitialsDisc} from './InitialsDisc';
import {Pill, StatePill} from './StatePill';
import {Tappable} from './Tappable';
import {FIELD_HEIGHT, space, useIsCramped} from '../src/theme';

const RowContent = ({
  disc,
  title,
  titleVariant,
  state,
  badge,
  details = [],
  detailLines,
  highlight,
  value,
  isCancelled,
  icon,
  hasChevron,
}) => {
  const isValueBelow = useIsCramped() && disc !== undefined;
  const figure = value ? (
    <AppText
      variant="figure"
      color={isCancelled ? 'muted' : 'text'}
      style={[!isValueBelow && styles.value, isCancelled && styles.struck]}>
      {value}
    </AppText>
  ) : null;

  return (
    <View style={[styles.row, hasChevron && styles.beforeChevron]}>
      {disc !== undefined && <InitialsDisc name={disc} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant={titleVariant} style={styles.title}>
            {title}
          </AppText>
          <StatePill state={state} />
          {badge ? <Pill text={badge} tone="muted" /> : null}
        </View>
        {details.filter(Boolean).map((detail, line) => (
          <AppText
            key={line}
            numberOfLines={detailLines}
            variant={line === 0 && disc === undefined ? 'detail' : 'caption'}
            color={line === 0 ? 'secondary' : 'muted'}>
            {detail}
          </AppText>
        ))}
        {highlight && (
          <AppText variant="caption" color="primary">
            {highlight}
          </AppText>
        )}
        {isValueBelow && figure}
      </View>
      {!isValueBelow && figure}
      {icon && <Icon name={icon} color="primary" />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="muted" />
        </View>
      )}
    </View>
  );
};

const nameOf = ({title, details}) => `${title} ${details}`;

/**
 * A line of a Section: a title with its state and details, and a value on the
 * right. An `icon` replaces the chevron where a tap leaves the app.
 */
export const Row = ({onPress, ...content}) => (
  <Tappable name={nameOf(content)} onPress={onPress}>
    <RowContent {...content} hasChevron={Boolean(onPress) && !content.icon} />
  </Tappable>
);

/** The same as a card of its own, for long lists. */
export const CardRow = ({onPress, ...content}) => (
  <View style={styles.cardGap}>
    <Card name={nameOf(content)} onPress={onPress}>
      <RowContent
        {...content}
        titleVariant="strong"
        hasChevron={Boolean(onPress)}
      />
    </Card>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  beforeChevron: {paddingRight: space.sm},
  text: {flex: 1, gap: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: {flexShrink: 1, maxWidth: '100%'},
  value: {maxWidth: '62%'},
  struck: {textDecorationLine: 'line-through'},
  chevron: {marginLeft: -space.sm},
  cardGap: {paddingBottom: 10},
});
