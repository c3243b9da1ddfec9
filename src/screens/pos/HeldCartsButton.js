import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Chip,
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import {calculateCartTotals} from '../../domain/cart';
import {CURRENCY_BY_COUNTRY, formatMoney} from '../../domain/money';
import {countUnits} from '../../domain/totals';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {formatDateTime} from '../../i18n/dates';

function getCartName({customer, items}) {
  return (
    customer?.name ??
    [...new Set(items.map(item => item.nameSnapshot))].slice(0, 3).join(', ')
  );
}

/** The count of held carts, which opens their list. It renders nothing if there are none. */
export const HeldCartsButton = observer(function HeldCartsButton() {
  const {t} = useTranslation();
  const {cart} = useBusinessStore();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const sheetRef = useRef(null);
  const deletion = useAction(async heldCart => {
    await sheetRef.current.dismiss();
    setIsOpen(false);
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('pos.held.deleteTitle'),
      message: t('pos.held.deleteMessage', {name: getCartName(heldCart)}),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      cart.deleteHeld(heldCart.id);
    }
  });

  function resumeCart(heldCart) {
    setIsOpen(false);
    cart.resume(heldCart.id);
  }

  return cart.held.length === 0 ? null : (
    <View style={styles.chip}>
      <Chip
        role="button"
        icon="pause-circle-outline"
        label={t('pos.held.count', {count: cart.held.length})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          ref={sheetRef}
          title={t('pos.held.title')}
          subtitle={t(cart.isEmpty ? 'pos.held.hint' : 'pos.held.swapHint')}
          onClose={() => setIsOpen(false)}>
          {cart.held.map(heldCart => (
            <HeldCartRow
              key={heldCart.id}
              heldCart={heldCart}
              onResume={() => resumeCart(heldCart)}
              onDelete={() => deletion.run(heldCart)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
});

function HeldCartRow({heldCart, onResume, onDelete}) {
  const {t} = useTranslation();
  const today = useToday();
  const name = getCartName(heldCart);
  const total = formatMoney(
    calculateCartTotals(heldCart).total,
    CURRENCY_BY_COUNTRY[heldCart.country],
  );
  const itemCount = t('common.itemCount', {count: countUnits(heldCart.items)});
  return (
    <Card padding={0}>
      <Row gap={0} style={styles.row}>
        <Touchable
          isScaled={false}
          aria-label={t('pos.held.resume', {name, total})}
          onPress={onResume}
          style={styles.summary}>
          <Column gap={2}>
            <Row justify="space-between">
              <Text weight="semibold" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text weight="semibold" isTabular>
                {total}
              </Text>
            </Row>
            <Text variant="small" color="textMuted">
              {itemCount} · {formatDateTime(heldCart.heldAt, today)}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          label={t('pos.held.delete', {name})}
          color="textMuted"
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {marginLeft: 8},
  row: {paddingRight: 4},
  summary: {flex: 1, padding: 14, paddingRight: 6},
  name: {flexShrink: 1},
});
