import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {CARD_GAP, createThemedStyles, GUTTER, radii} from '../theme';
import {IconButton} from './Button';
import {Column, Row} from './Stack';
import {Text} from './Text';

const SLIDE = {duration: 280};
const SLIDE_DISTANCE = 480;
const DISMISS_DISTANCE = 96;

/**
 * A bottom sheet, open while it is rendered: `{isOpen && <Sheet ... />}`.
 * The scrim, a drag down, the close button and Android's back button all call `onClose`.
 * A toast appears behind it, so show errors inside. With `isScrollable={false}` it is full height, for a list.
 */
export function Sheet({
  title,
  subtitle,
  left,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.value / SLIDE_DISTANCE,
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({translationY}) => {
      offset.value = Math.max(translationY, 0);
    },
    onDeactivate: ({translationY}) => {
      offset.value = withTiming(0, SLIDE);
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  useEffect(() => {
    offset.value = withTiming(0, SLIDE);
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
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
                    onPress={onClose}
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
      </GestureHandlerRootView>
    </Modal>
  );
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
