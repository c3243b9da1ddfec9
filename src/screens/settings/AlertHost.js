import {StackActions, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect} from 'react';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {AlertBanner} from './AlertBanner';

/**
 * Shows the alert banner, and opens the order of a pressed banner or notification. Render it after
 * the navigator: `onMessage` may call back at once, and the navigator's effects must have run.
 */
export const AlertHost = observer(function AlertHost() {
  const navigation = useNavigation();
  const {push} = useServices();
  const {alerts} = useBusinessStore();
  const {banner} = alerts;
  const dismissBanner = useCallback(() => alerts.dismissBanner(), [alerts]);
  const openAlert = useCallback(
    ({orderId}) =>
      navigation.dispatch(
        orderId
          ? StackActions.push('OrderDetail', {orderId})
          : StackActions.popTo('Tabs', {
              screen: 'Orders',
              params: {status: 'new'},
            }),
      ),
    [navigation],
  );

  useEffect(() => push.onMessage(openAlert), [openAlert, push]);

  function handlePress() {
    dismissBanner();
    if (!banner.isTest) {
      openAlert(banner);
    }
  }

  return (
    banner && (
      <AlertBanner
        banner={banner}
        onPress={handlePress}
        onDismiss={dismissBanner}
      />
    )
  );
});
