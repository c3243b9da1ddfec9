import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Icon, Text} from '../../components';
import {useTheme} from '../../theme';
import {useSwipeGesture} from './useSwipeGesture';

const ADVANCE_WIDTH = 108;
const ACTION_WIDTH = 76;
// A left swipe slides only the source tile away, so the customer's name stays visible.
const MAX_CONTENT_SHIFT = 52;

/**
 * A right swipe runs `advanceAction`; a left swipe reveals `voidActions`, which stay while `isOpen`.
 * Each action is `{name, shortLabel, icon}`, and `onAction` receives its name.
 */
export function SwipeableRow({
  rowId,
  advanceAction,
  voidActions,
  isOpen,
  onOpenChange,
  onAction,
  children,
}) {
  const {gesture, offset, isDisplaced} = useSwipeGesture({
    rowId,
    maxOffset: advanceAction ? ADVANCE_WIDTH : 0,
    openWidth: voidActions.length * ACTION_WIDTH,
    isOpen,
    onOpenChange,
    onCommit: () => advanceAction && onAction(advanceAction.name),
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: Math.max(offset.value, -MAX_CONTENT_SHIFT)}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.row}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
        {isDisplaced && (
          <SwipeActions
            offset={offset}
            advanceAction={advanceAction}
            voidActions={voidActions}
            onPress={action => {
              onOpenChange(false);
              onAction(action.name);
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
