import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  IconButton,
  IconTile,
  Row,
  SegmentedControl,
  Text,
  TextField,
} from '../../components';
import {calculateDiscount} from '../../domain/cart';
import {MAX_CODE_LENGTH} from '../../domain/limits';
import {getCurrencySymbol} from '../../domain/money';
import {useBusinessStore} from '../../hooks/stores';

export const DiscountCard = observer(function DiscountCard() {
  const {t} = useTranslation();
  const {cart} = useBusinessStore();
  const {type, text} = cart.current.discount;
  const {errorCode} = calculateDiscount(cart.current);
  const symbol = getCurrencySymbol(cart.currency);
  return (
    <Card padding={12} gap={12}>
      <Row gap={12} style={styles.heading}>
        <IconTile icon="sale-outline" tone="green" size={36} />
        <Text weight="semibold" style={styles.title}>
          {t('common.totals.discount')}
        </Text>
        <SegmentedControl
          label={t('pos.discount.type')}
          options={[
            {value: 'amount', label: symbol},
            {value: 'percent', label: '%'},
          ]}
          value={type}
          onChange={nextType => cart.setDiscount({type: nextType, text})}
          style={styles.types}
        />
      </Row>
      <TextField
        label={t(`pos.discount.${type}`)}
        prefix={type === 'amount' ? symbol : undefined}
        placeholder={type === 'amount' ? '0.00' : '0'}
        value={text}
        onChangeText={nextText => cart.setDiscount({type, text: nextText})}
        error={
          errorCode &&
          t([`pos.discount.errors.${errorCode}`, `errors.${errorCode}`])
        }
        inputMode="decimal"
        maxLength={MAX_CODE_LENGTH}
        right={
          text !== '' && (
            <IconButton
              icon="close-circle"
              label={t('pos.discount.remove')}
              color="controlBorder"
              onPress={() => cart.setDiscount({type, text: ''})}
            />
          )
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: {paddingLeft: 2},
  title: {flex: 1},
  types: {width: 108},
});
