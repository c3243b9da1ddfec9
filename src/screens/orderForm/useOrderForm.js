import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateId} from 'uuid';
import {CodedError} from '../../domain/errors';
import {
  buildNewOrderValues,
  buildOrderSchema,
  buildOrderValues,
} from '../../domain/orderForm';
import {
  buildOrderCreate,
  buildOrderEdit,
  findEditConflict,
  rebaseValues,
} from '../../domain/orderRequests';
import {canEditLines, isUnpaid} from '../../domain/orders';
import {findPricingError} from '../../domain/totals';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useValidatedForm} from '../../hooks/useValidatedForm';

/** The state and the saving of a new order, or of an edit to `orderId`. For an `observer` component. */
export function useOrderForm({orderId, customer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {orders, business} = useBusinessStore();
  // One id for every attempt, so that a double tap makes one order.
  const [newOrderId] = useState(generateId);
  const currentOrder = orderId && orders.get(orderId);
  const [openedOrder, setOpenedOrder] = useState(currentOrder);
  const [refusedEdit, setRefusedEdit] = useState(null);
  const [defaultValues] = useState(() =>
    openedOrder
      ? buildOrderValues(openedOrder)
      : buildNewOrderValues(business.defaultCountry, customer),
  );
  const schema = useMemo(() => buildOrderSchema(openedOrder), [openedOrder]);
  const form = useValidatedForm(schema, defaultValues, {
    'array.min': t('errors.no_items'),
    'array.max': t('errors.too_many_lines'),
    'courier.required': t('orderForm.errors.courierRequired'),
    'price.required': t('orderForm.errors.priceRequired'),
    'trackingNumber.required': t('orderForm.errors.trackingNumberRequired'),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const isPricingEditable = !openedOrder || canEditLines(openedOrder);

  function reportInvalidFields() {
    showToast(t('orderForm.errors.summary'), {isError: true});
  }

  async function createOrder(values) {
    await orders.createOrder(buildOrderCreate(newOrderId, values));
    allowLeaving();
    showToast(t('orderForm.saved'));
    navigation.replace('OrderDetail', {orderId: newOrderId});
  }

  async function editOrder(values) {
    const latestOrder = orders.get(orderId);
    if (!latestOrder) {
      throw new CodedError(
        'not_found',
        `Order ${orderId} is no longer cached.`,
      );
    }
    const edit = buildOrderEdit(openedOrder, values);
    if (edit && findEditConflict(edit, latestOrder)) {
      haptics.trigger('notificationError');
      setRefusedEdit(edit);
      return;
    }
    if (edit) {
      await orders.editOrder(orderId, edit);
      // If the payment below cannot be stored, the next attempt must not repeat this edit.
      setOpenedOrder(orders.get(orderId));
    }
    if (values.paymentMethod && isUnpaid(latestOrder)) {
      await orders.markPaid(orderId, values.paymentMethod);
    }
    allowLeaving();
    showToast(t('orderForm.changesSaved'));
    navigation.goBack();
  }

  async function saveValues(values) {
    // The order store reports the other pricing errors, which belong to no single field.
    if (
      isPricingEditable &&
      findPricingError(values) === 'discount_too_large'
    ) {
      const message = t('errors.discount_too_large');
      form.setError('discount', {message}, {shouldFocus: true});
      haptics.trigger('notificationError');
      reportInvalidFields();
      return;
    }
    await (orderId ? editOrder(values) : createOrder(values));
  }

  const saving = useAction(form.handleSubmit(saveValues, reportInvalidFields));

  function loadLatestOrder() {
    const values = rebaseValues(form.getValues(), openedOrder, currentOrder);
    form.reset(buildOrderValues(currentOrder));
    form.reset(values, {keepDefaultValues: true});
    setOpenedOrder(currentOrder);
    setRefusedEdit(null);
  }

  // While saving, the form's own edit is the one that changes `lastEditId`.
  const conflict =
    currentOrder && !saving.isRunning
      ? findEditConflict(
          refusedEdit ?? {baseEditId: openedOrder.lastEditId},
          currentOrder,
        )
      : null;

  return {
    form,
    openedOrder,
    isPricingEditable,
    conflict,
    loadLatestOrder,
    saving,
  };
}
