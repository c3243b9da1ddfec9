import {useCallback, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart as ChartKitBarChart} from 'react-native-chart-kit/v2';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {Path, Text as SvgText} from 'react-native-svg';
import {useServices} from '../hooks/stores';
import {createThemedStyles, fonts, typography, useTheme} from '../theme';
import {SELECTION_SPRING} from './Motion';
import {Text} from './Text';

const HEIGHT = 220;
// The y domain extends past the highest value by this factor, which leaves room for the tooltip.
const HEADROOM_FACTOR = 1.36;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;
const ARROW_SIZE = 10;
const ESTIMATED_Y_AXIS_WIDTH = 54;
const ESTIMATED_CHARACTER_WIDTH = 7.5;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

function findPeakIndex(bars) {
  const values = bars.map(bar => bar.value);
  return values.indexOf(Math.max(...values));
}

/** Returns n such that the axis labels of every nth bar do not overlap. */
function getLabelInterval(bars, width) {
  const maxLength = Math.max(...bars.map(bar => bar.axisLabel.length));
  const barSpacing = (width - ESTIMATED_Y_AXIS_WIDTH) / bars.length;
  return Math.ceil(
    ((maxLength + 0.5) * ESTIMATED_CHARACTER_WIDTH) / barSpacing,
  );
}

/**
 * `bars` are `{value, axisLabel, title, detail}`, with at least one positive `value`; `title` and
 * `detail` fill the tooltip. The highest bar is selected until a tap, a horizontal drag or a screen
 * reader's adjust action selects another. The library has only tap selection and a fixed tooltip format.
 */
export function BarChart({bars, label, formatAxisValue}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {haptics} = useServices();
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState(null);
  // The top centre of each bar, as the library has laid it out.
  const [anchorsByIndex, setAnchorsByIndex] = useState({});
  const saveAnchor = useCallback(
    (index, anchor) =>
      setAnchorsByIndex(anchors => ({...anchors, [index]: anchor})),
    [],
  );
  const peakIndex = findPeakIndex(bars);
  const selectedIndex = Math.min(chosenIndex ?? peakIndex, bars.length - 1);
  const selectedBar = bars[selectedIndex];
  const selectedAnchor = anchorsByIndex[selectedIndex];
  const labelInterval = getLabelInterval(bars, width);
  // Counting from the peak gives the initially selected bar a label.
  const hasAxisLabel = index => (index - peakIndex) % labelInterval === 0;

  function selectBar(index) {
    if (bars[index] && index !== selectedIndex) {
      haptics.trigger('selection');
      setChosenIndex(index);
    }
  }

  function selectNearestBar({x}) {
    const distances = bars.map((_, index) =>
      Math.abs(anchorsByIndex[index]?.x - x),
    );
    selectBar(distances.indexOf(Math.min(...distances)));
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-10, 10],
    onActivate: selectNearestBar,
    onUpdate: selectNearestBar,
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: 10,
    onActivate: selectNearestBar,
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  const renderBar = ({bar}) => (
    <Bar
      layout={bar}
      axisLabel={hasAxisLabel(bar.dataIndex) && bar.raw.axisLabel}
      isSelected={bar.dataIndex === selectedIndex}
      onAnchorChange={saveAnchor}
    />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={`${selectedBar.detail}, ${selectedBar.title}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          selectBar(selectedIndex + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}>
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <ChartKitBarChart
              data={bars.map((bar, index) => ({...bar, index}))}
              xKey="index"
              yKey="value"
              width={width}
              height={HEIGHT}
              yDomain={[0, bars[peakIndex].value * HEADROOM_FACTOR]}
              yTickCount={3}
              barWidthRatio={0.76}
              showXAxisLabels={false}
              formatYLabel={formatAxisValue}
              renderBar={renderBar}
              theme={{
                background: colors.surface,
                plotBackground: colors.surface,
                grid: colors.divider,
                mutedText: colors.textMuted,
                typography: {
                  fontFamily: fonts.regular,
                  axisLabelSize: typography.micro.fontSize,
                },
              }}
            />
            {selectedAnchor && (
              <Tooltip
                bar={selectedBar}
                anchor={selectedAnchor}
                chartWidth={width}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

function Bar({layout, axisLabel, isSelected, onAnchorChange}) {
  const {colors} = useTheme();
  const {dataIndex, value, x, width, baselineY} = layout;
  const height = Math.max(layout.height, MIN_BAR_HEIGHT);
  const top = baselineY - height;
  const centerX = x + width / 2;
  const radius = Math.min(BAR_RADIUS, width / 2, height);
  const unselectedColor = value > 0 ? colors.chartBar : colors.border;

  useLayoutEffect(() => {
    onAnchorChange(dataIndex, {x: centerX, y: top});
  }, [centerX, dataIndex, onAnchorChange, top]);

  return (
    <>
      <Path
        d={`M${x} ${baselineY}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${baselineY}z`}
        fill={isSelected ? colors.accent : unselectedColor}
      />
      {axisLabel ? (
        <SvgText
          x={centerX}
          y={baselineY + 18}
          textAnchor="middle"
          fontSize={typography.micro.fontSize}
          fontFamily={isSelected ? fonts.semibold : fonts.regular}
          fill={isSelected ? colors.textStrong : colors.textMuted}>
          {axisLabel}
        </SvgText>
      ) : null}
    </>
  );
}

function Tooltip({bar, anchor, chartWidth}) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const {x, y} = anchor;
  const left = clampNumber(x - width / 2, 0, chartWidth - width);
  // Moves the frame's bottom left corner to the anchor.
  const anchorStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withSpring(x, SELECTION_SPRING)},
      {translateY: withSpring(y - HEIGHT, SELECTION_SPRING)},
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, anchorStyle]}>
      <View style={styles.arrow} />
      <View
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={[styles.tooltip, {transform: [{translateX: left - x}]}]}>
        <Text weight="semibold" color="onInverse" style={styles.tooltipTitle}>
          {bar.title}
        </Text>
        <Text variant="micro" color="onInverse">
          {bar.detail}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chart: {height: HEIGHT},
  drawing: {pointerEvents: 'none'},
  tooltip: {
    position: 'absolute',
    left: 0,
    bottom: ARROW_SIZE,
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.inverseSurface,
  },
  tooltipTitle: {fontSize: 14, lineHeight: 18},
  arrow: {
    position: 'absolute',
    left: -ARROW_SIZE / 2,
    bottom: ARROW_SIZE / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    backgroundColor: colors.inverseSurface,
    transform: [{rotate: '45deg'}],
  },
}));
