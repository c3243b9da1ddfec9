import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CountryOptions,
  ErrorNotice,
  Footnote,
  Sheet,
} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';

export function CurrencySheet({onClose}) {
  const {t} = useTranslation();
  const store = useBusinessStore();
  const [defaultCountry, setDefaultCountry] = useState(
    store.business.defaultCountry,
  );
  const saving = useAction(
    async () => {
      await store.updateBusiness({defaultCountry});
      onClose();
    },
    {onError: null},
  );

  return (
    <Sheet
      title={t('settings.currency.title')}
      subtitle={t('settings.currency.message')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      <ErrorNotice error={saving.error} />
      <CountryOptions value={defaultCountry} onChange={setDefaultCountry} />
      <Footnote>{t('settings.currency.note')}</Footnote>
    </Sheet>
  );
}
