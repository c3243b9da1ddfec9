import {useTranslation} from 'react-i18next';
import {AddressField} from './AddressField';
import {IssuedSecret} from './IssuedSecret';
import {SetupStep} from './SetupStep';
import {useIssuedSecret} from './useIssuedSecret';

export function WooCommerceSteps({resource, connection}) {
  const {t} = useTranslation();
  const secret = useIssuedSecret(resource, connection);
  return (
    <>
      <SetupStep number={1} text={t('channels.woocommerce.openStep')} />
      <SetupStep number={2} text={t('channels.woocommerce.topicStep')} />
      <SetupStep number={3} text={t('channels.woocommerce.addressStep')}>
        <AddressField url={connection.webhookUrl} />
      </SetupStep>
      <SetupStep number={4} text={t('channels.woocommerce.secretStep')}>
        <IssuedSecret secret={secret} />
      </SetupStep>
      <SetupStep number={5} text={t('channels.woocommerce.updateStep')} />
    </>
  );
}
