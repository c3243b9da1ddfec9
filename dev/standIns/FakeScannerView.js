import {StyleSheet, TextInput, View} from 'react-native';

/** Stands in for the camera: a typed code, then Enter, counts as a scan. */
export function FakeScannerView({onScan, style}) {
  return (
    <View style={[style, styles.view]}>
      <TextInput
        aria-label="Code to scan"
        placeholder="Type a code and press Enter"
        placeholderTextColor="#9DA6BB"
        onSubmitEditing={({nativeEvent}) => onScan(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {justifyContent: 'center'},
  input: {
    minHeight: 44,
    color: '#FFFFFF',
    fontFamily: 'Inter-Regular',
    textAlign: 'center',
  },
});
