import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from './Stack';
import {Stepper} from './Stepper';
import {Text} from './Text';

export function QuantityRow(stepperProps) {
  const {t} = useTranslation();
  return (
    <Row justify="space-between" style={styles.row}>
      <Text weight="semibold">{t('pos.quantity')}</Text>
      <Stepper {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: 4, paddingBottom: 4},
});
