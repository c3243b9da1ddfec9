import {View} from 'react-native';
import {Column, Row, Text} from '../../../components';
import {createThemedStyles} from '../../../theme';

export function SetupStep({number, text, children}) {
  const styles = useStyles();
  return (
    <Column gap={10}>
      <Row accessible gap={12} style={styles.row}>
        <View style={styles.marker}>
          <Text variant="small" weight="semibold" color="link">
            {number}
          </Text>
        </View>
        <Text style={styles.text}>{text}</Text>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {alignItems: 'flex-start'},
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: colors.tonalBackground,
  },
  text: {flex: 1, paddingTop: 4},
}));
