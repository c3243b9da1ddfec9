import {StyleSheet, View} from 'react-native';

/** Children side by side, centred vertically. `isFlexible` fills the parent's remaining space. */
export function Row({gap = 8, justify, isFlexible, style, ...props}) {
  return (
    <View
      style={[
        styles.row,
        {gap, justifyContent: justify},
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

/** Children one below another. */
export function Column({gap = 0, align, isFlexible, style, ...props}) {
  return (
    <View
      style={[{gap, alignItems: align}, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  flexible: {flex: 1, minWidth: 0},
});
