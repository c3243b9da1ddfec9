import {useRecyclingState} from '@shopify/flash-list';
import {useCallback, useEffect, useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  Pressable,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon, Text} from '../../components';
import {useServices} from '../../hooks/stores';
import {useTheme} from '../../theme';

const COMMIT_DISTANCE = 96;
const ADVANCE_WIDTH = 108;
const ACTION_WIDTH = 76;
// A left swipe slides only the source tile away, so the customer's name stays visible.
const MAX_CONTENT_SHIFT = 52;
const ACTIVATION_DISTANCE = 10;
const SETTLE = {duration: 200};

/**
 * A right swipe runs `advanceAction`; a left swipe reveals `voidActions`, which stay while `isOpen`.
 * Each action is `{name, shortLabel, icon, run}`. The list recycles this row, so `rowId` resets it.
 */
export function SwipeableRow({
  rowId,
  advanceAction,
  voidActions,
  isOpen,
  onOpenChange,
  children,
}) {
  const {haptics} = useServices();
  // The actions are mounted only while they can be seen.
  const [areActionsMounted, setAreActionsMounted] = useRecyclingState(false, [
    rowId,
  ]);
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const gestureRowId = useSharedValue(null);
  const maxOffset = advanceAction ? ADVANCE_WIDTH : 0;
  const openWidth = voidActions.length * ACTION_WIDTH;

  const unmountActions = useCallback(
    () => setAreActionsMounted(false),
    [setAreActionsMounted],
  );
  const closeRow = useCallback(() => {
    offset.value = withTiming(0, SETTLE, isFinished => {
      if (isFinished) {
        scheduleOnRN(unmountActions);
      }
    });
  }, [offset, unmountActions]);

  useLayoutEffect(() => {
    offset.value = 0;
  }, [offset, rowId]);

  useEffect(() => {
    if (!isOpen && offset.value < 0) {
      closeRow();
    }
  }, [closeRow, isOpen, offset]);

  function handleActivation() {
    setAreActionsMounted(true);
    onOpenChange(true);
  }

  function triggerHaptic() {
    haptics.trigger('impactMedium');
  }

  function handleRelease(releasedRowId, releaseOffset) {
    if (releasedRowId === rowId && releaseOffset < -openWidth / 2) {
      triggerHaptic();
      offset.value = withTiming(-openWidth, SETTLE);
      return;
    }
    closeRow();
    onOpenChange(false);
    if (releasedRowId === rowId && releaseOffset > COMMIT_DISTANCE) {
      advanceAction?.run();
    }
  }

  const gesture = usePanGesture({
    enabled: maxOffset + openWidth > 0,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onActivate: () => {
      startOffset.value = Math.min(offset.value, 0);
      gestureRowId.value = rowId;
      scheduleOnRN(handleActivation);
    },
    onUpdate: ({translationX}) => {
      if (gestureRowId.value !== rowId) {
        return;
      }
      // Closing an open row never advances it.
      const limit = startOffset.value < 0 ? 0 : maxOffset;
      const nextOffset = clamp(
        startOffset.value + translationX,
        -openWidth,
        limit,
      );
      if (nextOffset > COMMIT_DISTANCE && offset.value <= COMMIT_DISTANCE) {
        scheduleOnRN(triggerHaptic);
      }
      offset.value = nextOffset;
    },
    onDeactivate: ({canceled}) => {
      scheduleOnRN(
        handleRelease,
        gestureRowId.value,
        canceled ? 0 : offset.value,
      );
    },
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: Math.max(offset.value, -MAX_CONTENT_SHIFT)}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.row}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
        {areActionsMounted && (
          <SwipeActions
            offset={offset}
            advanceAction={advanceAction}
            voidActions={voidActions}
            onPress={action => {
              onOpenChange(false);
              action.run();
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
}

function SwipeActions({offset, advanceAction, voidActions, onPress}) {
  const {colors} = useTheme();
  const leftStyle = useAnimatedStyle(() => ({
    transform: [{translateX: Math.max(offset.value, 0)}],
  }));
  const rightStyle = useAnimatedStyle(() => ({
    transform: [{translateX: Math.min(offset.value, 0)}],
  }));
  return (
    <>
      {advanceAction && (
        <Animated.View
          aria-hidden
          style={[
            styles.panel,
            styles.action,
            styles.advance,
            {backgroundColor: colors.buttonBackground},
            leftStyle,
          ]}>
          <ActionContent action={advanceAction} color="onButton" />
        </Animated.View>
      )}
      <Animated.View style={[styles.panel, styles.voidPanel, rightStyle]}>
        {voidActions.map(action => {
          const isCancel = action.name === 'cancelled';
          return (
            <Pressable
              key={action.name}
              role="button"
              aria-label={action.shortLabel}
              onPress={() => onPress(action)}
              style={({pressed}) => [
                styles.action,
                {backgroundColor: isCancel ? colors.danger : colors.banner},
                pressed && styles.pressed,
              ]}>
              <ActionContent
                action={action}
                color={isCancel ? 'onDanger' : 'onBanner'}
              />
            </Pressable>
          );
        })}
      </Animated.View>
    </>
  );
}

function ActionContent({action, color}) {
  return (
    <>
      <Icon name={action.icon} color={color} />
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}>
        {action.shortLabel}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {overflow: 'hidden'},
  panel: {position: 'absolute', top: 0, bottom: 0},
  advance: {left: -ADVANCE_WIDTH, width: ADVANCE_WIDTH},
  voidPanel: {left: '100%', flexDirection: 'row'},
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: ACTION_WIDTH,
    height: '100%',
  },
  pressed: {opacity: 0.85},
});
