import {useNavigation} from '@react-navigation/native';
import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TOUCH_SIZE, space, themed} from '../../src/theme';
import {IconOnlyButton} from '../ActionButton';
import {AppText} from '../AppText';

const TopBar = ({title, onBack, action}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[styles.bar, {paddingTop: useSafeAreaInsets().top + space.xs}]}>
      <View style={styles.barEnd}>
        {onBack && (
          <IconOnlyButton
            icon="chevron-left"
            color="text"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.barEnd}>{action}</View>
    </View>
  );
};

/** A screen's scrolling content. Its ref can `reveal` a view inside it. */
export const Page = ({ref, style, children}) => {
  const styles = useStyles();
  const scroll = useRef(null);
  const content = useRef(null);
  useImperativeHandle(ref, () => ({
    reveal: view =>
      view?.measureLayout(content.current, (x, y) =>
        scroll.current?.scrollTo({y: Math.max(0, y - space.lg)}),
      ),
  }));
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}>
      <View ref={content} collapsable={false} style={[styles.page, style]}>
        {children}
      </View>
    </ScrollView>
  );
};

/** The bar that keeps a screen's main button at the bottom and above the keyboard. */
export const Footer = ({children}) => {
  const {bottom} = useSafeAreaInsets();
  // Its colour runs on under the home bar, into the frame's margin.
  const underHomeBar = {
    marginBottom: -bottom,
    paddingBottom: space.md + bottom,
  };
  return <View style={[useStyles().footer, underHomeBar]}>{children}</View>;
};

/** The frame around every screen. `isRoot` leaves out the back button. */
export const ScreenFrame = ({title, isRoot, onBack, action, children}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    // Android 15 ignores adjustResize, so both platforms pad. The keyboard
    // covers the home bar's inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.frame}>
      <TopBar
        title={title}
        onBack={isRoot ? null : onBack ?? (() => navigation.goBack())}
        action={action}
      />
      <View
        style={[
          styles.body,
          {marginBottom: bottom, marginLeft: left, marginRight: right},
        ]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themed(colors => ({
  frame: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  barEnd: {width: TOUCH_SIZE, minHeight: TOUCH_SIZE},
  title: {flex: 1, textAlign: 'center'},
  grow: {flexGrow: 1},
  page: {flexGrow: 1, padding: space.lg, gap: space.lg},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
