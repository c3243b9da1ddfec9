// The `{title, body}` of banners and notifications, in the current language.
import {formatMoney} from '../domain/money';
import {getOrderLabel} from '../domain/orders';
import {i18n} from './index';

const getSourceName = source => i18n.t(`common.sources.${source}`);

export function describeNewOrders(orders) {
  if (orders.length > 1) {
    const sources = new Set(orders.map(({source}) => source));
    return {
      title: i18n.t('settings.alerts.orders', {count: orders.length}),
      body: [...sources].map(getSourceName).join(' · '),
    };
  }
  const [order] = orders;
  return {
    title: i18n.t('settings.alerts.order', {label: getOrderLabel(order)}),
    body: [
      formatMoney(order.total, order.currency),
      getSourceName(order.source),
      order.customerName,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

export function describeTestAlert() {
  return {
    title: i18n.t('settings.alerts.testTitle'),
    body: i18n.t('settings.alerts.testBody'),
  };
}

export function describeBackgroundService() {
  return {
    title: i18n.t('settings.alerts.serviceTitle'),
    body: i18n.t('settings.alerts.serviceBody'),
  };
}

export function getChannelName(sound) {
  return i18n.t('settings.alerts.channel', {
    sound: i18n.t(`settings.sounds.${sound}.name`),
  });
}
