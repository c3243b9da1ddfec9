import {useRecyclingState} from '@shopify/flash-list';
import {useCallback, useEffect, useLayoutEffect, useMemo} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useServices} from '../../hooks/stores';
import {useStableCallback} from '../../hooks/useStableCallback';

const COMMIT_DISTANCE = 96;
const ACTIVATION_DISTANCE = 10;
const SETTLE = {duration: 200};

/**
 * Drags a row between `-openWidth` and `maxOffset`; `isDisplaced` is true until it has closed again.
 * With both at 0, a drag only cancels the row's press.
 * The list recycles its rows, so a new `rowId` resets the row and cancels a drag in progress.
 */
export function useSwipeGesture({
  rowId,
  maxOffset,
  openWidth,
  isOpen,
  onOpenChange,
  onCommit,
}) {
  const {haptics} = useServices();
  const [isDisplaced, setIsDisplaced] = useRecyclingState(false, [rowId]);
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const row = useSharedValue({rowId, maxOffset, openWidth});
  const draggedRowId = useSharedValue(null);

  const closeRow = useCallback(() => {
    offset.value = withTiming(0, SETTLE, isFinished => {
      if (isFinished) {
        scheduleOnRN(setIsDisplaced, false);
      }
    });
  }, [offset, setIsDisplaced]);

  useLayoutEffect(() => {
    row.value = {rowId, maxOffset, openWidth};
  }, [maxOffset, openWidth, row, rowId]);

  useLayoutEffect(() => {
    offset.value = 0;
  }, [offset, rowId]);

  useEffect(() => {
    if (!isOpen && offset.value < 0) {
      closeRow();
    }
  }, [closeRow, isOpen, offset]);

  const triggerHaptic = useStableCallback(() =>
    haptics.trigger('impactMedium'),
  );

  const handleActivation = useStableCallback(() => {
    setIsDisplaced(true);
    onOpenChange(true);
  });

  const handleRelease = useStableCallback((releasedRowId, releaseOffset) => {
    if (releasedRowId === rowId && releaseOffset < -openWidth / 2) {
      triggerHaptic();
      offset.value = withTiming(-openWidth, SETTLE);
      return;
    }
    closeRow();
    onOpenChange(false);
    if (releasedRowId === rowId && releaseOffset > COMMIT_DISTANCE) {
      onCommit();
    }
  });

  // The config never changes: each new one is sent to the native handler, and a search keystroke
  // recycles every row.
  const config = useMemo(
    () => ({
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
      onActivate: () => {
        'worklet';
        startOffset.value = Math.min(offset.value, 0);
        draggedRowId.value = row.value.rowId;
        scheduleOnRN(handleActivation);
      },
      onUpdate: ({translationX}) => {
        'worklet';
        if (draggedRowId.value !== row.value.rowId) {
          return;
        }
        // Closing an open row never advances it.
        const limit = startOffset.value < 0 ? 0 : row.value.maxOffset;
        const nextOffset = clamp(
          startOffset.value + translationX,
          -row.value.openWidth,
          limit,
        );
        if (nextOffset > COMMIT_DISTANCE && offset.value <= COMMIT_DISTANCE) {
          scheduleOnRN(triggerHaptic);
        }
        offset.value = nextOffset;
      },
      onDeactivate: ({canceled}) => {
        'worklet';
        const releaseOffset = canceled ? 0 : offset.value;
        scheduleOnRN(handleRelease, draggedRowId.value, releaseOffset);
      },
    }),
    [
      draggedRowId,
      handleActivation,
      handleRelease,
      offset,
      row,
      startOffset,
      triggerHaptic,
    ],
  );

  return {gesture: usePanGesture(config), offset, isDisplaced};
}
