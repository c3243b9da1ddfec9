import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {RefreshControl, ScrollView, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, createThemedStyles, GUTTER, useTheme} from '../theme';

/** Returns the space that the home bar needs. Inside a tab, the tab bar already covers it. */
export function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/**
 * The frame of every screen. Children scroll, with the gutter and the card gap, and stay above the
 * keyboard; with `isScrollable={false}` they fill the screen without padding, for a list.
 * `footer` stays at the bottom and above the keyboard. `onRefresh` is async and adds pull to refresh.
 * `avoidsKeyboard={false}` mounts a screen without text fields sooner.
 */
export function Screen({
  header,
  footer,
  isFooterPlain,
  background,
  isScrollable = true,
  avoidsKeyboard = true,
  onRefresh,
  onScroll,
  contentStyle,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = useRefreshControl(onRefresh);

  const BodyScrollView = avoidsKeyboard ? KeyboardAwareScrollView : ScrollView;
  const FooterView = avoidsKeyboard ? KeyboardStickyView : View;
  const bottomOffset = (footer ? footerHeight : 0) + 2 * GUTTER;
  const footerOffset = {opened: Math.max(bottomInset - CARD_GAP, 0)};

  function handleScroll(event) {
    setIsScrolled(event.nativeEvent.contentOffset.y > GUTTER);
    onScroll?.(event);
  }

  return (
    <View style={[styles.screen, {paddingTop: top}]}>
      {background}
      {header}
      {header && isScrolled ? <View style={styles.headerDivider} /> : null}
      {isScrollable ? (
        <BodyScrollView
          {...(avoidsKeyboard && {bottomOffset})}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: GUTTER + (footer ? 0 : bottomInset)},
            contentStyle,
          ]}
          {...scrollProps}>
          {children}
        </BodyScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <FooterView {...(avoidsKeyboard && {offset: footerOffset})}>
          <View
            onLayout={({nativeEvent}) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              !isFooterPlain && styles.raisedFooter,
              {paddingBottom: Math.max(bottomInset, CARD_GAP)},
            ]}>
            {footer}
          </View>
        </FooterView>
      ) : null}
    </View>
  );
}

/** Returns a list's `refreshControl`, which spins until `onRefresh` has settled. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.accent]}
        tintColor={colors.accent}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  headerDivider: {height: 1, marginTop: -1, backgroundColor: colors.divider},
  body: {flex: 1},
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: CARD_GAP,
    backgroundColor: colors.background,
  },
  raisedFooter: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
