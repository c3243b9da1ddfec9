import {StyleSheet} from 'react-native';
import {Column, Text} from '../../components';

export function Introduction({title, message}) {
  return (
    <Column gap={6} style={styles.introduction}>
      <Text role="heading" variant="title1">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: {paddingHorizontal: 4, paddingVertical: 8},
});
