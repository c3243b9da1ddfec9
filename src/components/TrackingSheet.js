import Joi from 'joi';
import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  isSelfDelivery,
  SELF_DELIVERY_COURIERS,
  suggestCourier,
} from '../domain/couriers';
import {trackingNumberField} from '../domain/fields';
import {formatMoney} from '../domain/money';
import {getOrderLabel} from '../domain/orders';
import {useRootStore} from '../hooks/stores';
import {useAction} from '../hooks/useAction';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {useValidatedForm} from '../hooks/useValidatedForm';
import {getCustomerLabel} from '../i18n/orderTexts';
import {createThemedStyles, radii} from '../theme';
import {StatusBadge} from './Badge';
import {Button} from './Button';
import {CourierPicker} from './CourierPicker';
import {Icon} from './Icon';
import {ErrorNotice, Footnote} from './Notice';
import {ScanButton} from './ScanButton';
import {Sheet} from './Sheet';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {FieldError, TextField} from './TextField';
import {SourceTile} from './Tiles';

const shipmentSchema = Joi.object({
  courier: Joi.string().empty(null).required(),
  trackingNumber: Joi.when('courier', {
    is: Joi.valid(...SELF_DELIVERY_COURIERS).required(),
    then: Joi.any().strip(),
    otherwise: trackingNumberField,
  }),
});

/**
 * Asks for the shipment that In Transit needs. If `onSave(shipment)` rejects, the sheet shows why.
 * With a `remainingCount` above 1 it also offers `onSkip` and, without a tracking number, `onSaveAll`.
 */
export function TrackingSheet({
  order,
  remainingCount = 1,
  onSave,
  onSaveAll,
  onSkip,
  onClose,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {preferences} = useRootStore();
  const {control, handleSubmit, resetField, setFocus} = useValidatedForm(
    shipmentSchema,
    {courier: preferences.values.lastCourier, trackingNumber: ''},
    {
      'any.required': t('orders.tracking.courierRequired'),
      'string.empty': t('orders.tracking.numberRequired'),
    },
  );
  const courier = useController({control, name: 'courier'});
  const number = useController({control, name: 'trackingNumber'});
  // A suggestion never overrides the courier that the user has tapped.
  const isCourierChosenRef = useRef(false);
  const hasNextOrder = remainingCount > 1;
  const saving = useAction(
    (saveShipment = onSave) =>
      handleSubmit(async shipment => {
        await saveShipment(shipment);
        resetField('trackingNumber');
        // The order is saved; a preference that cannot be stored is not worth an error.
        await Promise.allSettled([
          preferences.update({lastCourier: shipment.courier}),
        ]);
      })(),
    {onError: null},
  );

  function skipOrder() {
    resetField('trackingNumber');
    onSkip();
  }

  function chooseCourier(code) {
    isCourierChosenRef.current = true;
    courier.field.onChange(code);
  }

  function changeNumber(text) {
    number.field.onChange(text);
    if (!isCourierChosenRef.current) {
      const {lastCourier} = preferences.values;
      const fallbackCourier = isSelfDelivery(lastCourier) ? null : lastCourier;
      courier.field.onChange(
        suggestCourier(text, lastCourier) ?? fallbackCourier,
      );
    }
  }

  return (
    <Sheet
      title={t('orders.tracking.title')}
      subtitle={
        hasNextOrder
          ? t('orders.tracking.remaining', {count: remainingCount})
          : t('orders.tracking.subtitle')
      }
      onOpened={() => setFocus('trackingNumber')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Row>
            {hasNextOrder && (
              <Button
                variant="outline"
                label={t('orders.tracking.skip')}
                onPress={skipOrder}
                style={styles.skip}
              />
            )}
            <Button
              isFlexible
              icon={hasNextOrder ? undefined : 'truck-outline'}
              label={t(
                hasNextOrder
                  ? 'orders.tracking.saveNext'
                  : 'orders.tracking.save',
              )}
              isLoading={saving.isRunning}
              onPress={saving.run}
            />
          </Row>
        </>
      }>
      <OrderSummary order={order} />
      {isSelfDelivery(courier.field.value) ? (
        <Row style={styles.referenceNote}>
          <Column isFlexible>
            {hasNextOrder ? (
              <Button
                variant="tonal"
                label={t('orders.tracking.saveAll', {count: remainingCount})}
                onPress={() => saving.run(onSaveAll)}
              />
            ) : (
              <Footnote>
                {t('orders.tracking.selfDelivery', {
                  reference: order.shortReference,
                })}
              </Footnote>
            )}
          </Column>
        </Row>
      ) : (
        <Row style={styles.numberRow}>
          <TextField
            ref={number.field.ref}
            label={t('orders.tracking.number')}
            value={number.field.value}
            onChangeText={changeNumber}
            error={number.fieldState.error?.message}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={hasNextOrder ? 'next' : 'done'}
            onSubmitEditing={() => saving.run()}
            style={styles.numberField}
          />
          <ScanButton hasLabel onScan={changeNumber} style={styles.scan} />
        </Row>
      )}
      <Column gap={8}>
        <Text variant="small" weight="semibold">
          {t('orders.tracking.courier')}
        </Text>
        <FieldError message={courier.fieldState.error?.message} />
        <CourierPicker value={courier.field.value} onChange={chooseCourier} />
      </Column>
    </Sheet>
  );
}

function OrderSummary({order}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row gap={12} style={styles.summary}>
      <SourceTile source={order.source} />
      <Column gap={2} style={styles.summaryTexts}>
        <Text weight="semibold" numberOfLines={1}>
          {getCustomerLabel(order, t)}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {getOrderLabel(order)} · {formatMoney(order.total, order.currency)}
        </Text>
      </Column>
      {!isNarrow && (
        <Row gap={2}>
          <StatusBadge status={order.status} />
          <Icon name="chevron-right" size={16} color="textMuted" />
          <StatusBadge status="in_transit" />
        </Row>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  summary: {
    flexWrap: 'wrap',
    padding: 12,
    borderRadius: radii.button,
    backgroundColor: colors.inputBackground,
  },
  summaryTexts: {flexGrow: 1, flexShrink: 1, flexBasis: 110},
  numberRow: {alignItems: 'flex-start'},
  numberField: {flex: 1},
  skip: {minWidth: 88},
  scan: {minHeight: 56},
  referenceNote: {minHeight: 56},
}));
