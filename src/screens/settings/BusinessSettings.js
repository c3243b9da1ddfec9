import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Icon,
  IconRow,
  RowGroup,
  SectionTitle,
  SwitchRow,
} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {CurrencySheet} from './CurrencySheet';

const LINKS = [
  {routeName: 'Couriers', icon: 'truck-outline'},
  {routeName: 'ImportProducts', icon: 'tray-arrow-down'},
  {routeName: 'Export', icon: 'tray-arrow-up'},
];

export const BusinessSettings = observer(function BusinessSettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useBusinessStore();
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  const roundingChange = useAction(isCashRoundingEnabled =>
    store.updateBusiness({isCashRoundingEnabled}),
  );

  return (
    <>
      <SectionTitle title={t('settings.menu.businessSection')} />
      <RowGroup>
        <IconRow
          icon="wallet-outline"
          title={t('settings.currency.title')}
          value={store.defaultCurrency}
          onPress={() => setIsCurrencyOpen(true)}
        />
        {store.defaultCurrency === 'MYR' && (
          <SwitchRow
            left={<Icon name="cash" color="text" />}
            title={t('settings.rounding.title')}
            subtitle={t('settings.rounding.message')}
            isOn={store.business.isCashRoundingEnabled}
            isDisabled={roundingChange.isRunning}
            onChange={roundingChange.run}
          />
        )}
        {LINKS.map(({routeName, icon}) => (
          <IconRow
            key={routeName}
            icon={icon}
            title={t(`settings.menu.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
      {isCurrencyOpen && (
        <CurrencySheet onClose={() => setIsCurrencyOpen(false)} />
      )}
    </>
  );
});
