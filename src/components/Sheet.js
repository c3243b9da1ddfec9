import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {CARD_GAP, createThemedStyles, GUTTER, radii} from '../theme';
import {IconButton} from './Button';
import {DismissibleModal} from './DismissibleModal';
import {FadeInView} from './Motion';
import {Column, Row} from './Stack';
import {Text} from './Text';

const SLIDE = {duration: 280, easing: Easing.out(Easing.cubic)};
const DISMISS_DISTANCE = 96;

/**
 * A bottom sheet, open while it is rendered: `{isOpen && <Sheet ... />}`.
 * The scrim, a drag down, the close button and Android's back button all call `onClose`.
 * `onOpened` is called when the slide ends, which is the time to focus a field.
 * Await `ref.dismiss()` before replacing it with another sheet or a dialog.
 * A toast appears behind it, so show errors inside. With `isScrollable={false}` it is full height, for a list.
 */
export function Sheet({
  ref,
  title,
  subtitle,
  left,
  footer,
  isScrollable = true,
  onOpened,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Frame = useReducedMotion() ? FadeInView : View;
  const {slideStyle, scrimStyle, dragGesture, slideIn, slideOut} = useSlide({
    onOpened,
    onClose,
  });

  return (
    <DismissibleModal
      ref={ref}
      aria-label={title}
      onShow={slideIn}
      onRequestClose={slideOut}>
      <GestureHandlerRootView style={styles.fill}>
        <Frame style={styles.fill}>
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={slideOut}
              style={styles.fill}
            />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.frame, {paddingTop: insets.top + GUTTER}]}>
            <Animated.View
              style={[
                styles.sheet,
                !isScrollable && styles.fill,
                {paddingBottom: Math.max(insets.bottom, GUTTER)},
                slideStyle,
              ]}>
              <GestureDetector gesture={dragGesture}>
                <View style={styles.header}>
                  <View style={styles.handle} />
                  <Row gap={12}>
                    {left}
                    <Column isFlexible gap={2}>
                      <Text role="heading" variant="title2" numberOfLines={2}>
                        {title}
                      </Text>
                      {subtitle ? (
                        <Text variant="small" color="textMuted">
                          {subtitle}
                        </Text>
                      ) : null}
                    </Column>
                    <IconButton
                      variant="round"
                      icon="close"
                      label={t('common.close')}
                      onPress={slideOut}
                    />
                  </Row>
                </View>
              </GestureDetector>
              {isScrollable ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.fill, styles.content]}>{children}</View>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </KeyboardAvoidingView>
        </Frame>
      </GestureHandlerRootView>
    </DismissibleModal>
  );
}

function useSlide({onOpened, onClose}) {
  // 0 below the screen, 1 open.
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: `${(100 * (1 - progress.value)).toFixed(1)}%`},
      {translateY: dragOffset.value},
    ],
  }));
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.value}));

  function slideTo(targetProgress, onEnd) {
    progress.value = withTiming(targetProgress, SLIDE, isFinished => {
      if (isFinished && onEnd) {
        scheduleOnRN(onEnd);
      }
    });
  }
  const slideIn = () => slideTo(1, onOpened);
  const slideOut = () => slideTo(0, onClose);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({translationY}) => {
      dragOffset.value = Math.max(translationY, 0);
    },
    onDeactivate: ({translationY}) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(slideOut);
      } else {
        dragOffset.value = withTiming(0, SLIDE);
      }
    },
  });

  return {slideStyle, scrimStyle, dragGesture, slideIn, slideOut};
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  scrim: {backgroundColor: colors.scrim},
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 14,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: {gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: 2},
  footer: {gap: 8, paddingHorizontal: GUTTER, paddingTop: 14},
}));
