import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

export function AddressLine({address}) {
  return (
    <Row style={styles.line}>
      <Icon name="map-marker-outline" size={20} color="textMuted" />
      <Text selectable variant="small" style={styles.address}>
        {address}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  address: {flex: 1},
});
