import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AddressLine,
  Card,
  Column,
  CustomerAvatar,
  Divider,
  IconButton,
  Row,
  Text,
} from '../../components';
import {
  formatPhone,
  getCallUrl,
  getWhatsAppUrl,
} from '../../domain/phoneNumbers';
import {useBusinessStore} from '../../hooks/stores';
import {useExternalActions} from '../../hooks/useExternalActions';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {getCustomerLabel} from '../../i18n/orderTexts';
import {buildCustomerMessage} from './customerMessage';

// A longer name needs the avatar's width.
const MAX_SHORT_NAME_LENGTH = 40;

export const CustomerCard = observer(function CustomerCard({order}) {
  const {t} = useTranslation();
  const {business} = useBusinessStore();
  const {openUrl} = useExternalActions();
  const {customerName, customerPhone, address, country} = order;
  const isNarrow = useIsNarrow();
  const hasAvatar =
    !isNarrow && (customerName?.length ?? 0) <= MAX_SHORT_NAME_LENGTH;
  const callUrl = customerPhone && getCallUrl(customerPhone, country);

  function openWhatsApp() {
    const message = buildCustomerMessage(order, business);
    openUrl(getWhatsAppUrl(customerPhone, country, message));
  }

  return (
    <Card gap={12}>
      <Row gap={12} style={styles.contact}>
        {hasAvatar && <CustomerAvatar name={customerName} size={44} />}
        <Column gap={2} style={styles.texts}>
          <Text weight="semibold">{getCustomerLabel(order, t)}</Text>
          {customerPhone ? (
            <Text selectable variant="small" color="textMuted">
              {formatPhone(customerPhone, country)}
            </Text>
          ) : null}
        </Column>
        {callUrl ? (
          <Row>
            <IconButton
              variant="tonal"
              icon="phone"
              label={t('orderDetail.customer.call')}
              onPress={() => openUrl(callUrl)}
            />
            <IconButton
              variant="success"
              icon="whatsapp"
              label={t('orderDetail.customer.whatsApp')}
              onPress={openWhatsApp}
            />
          </Row>
        ) : null}
      </Row>
      {address ? (
        <>
          <Divider />
          <AddressLine address={address} />
        </>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  contact: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 110},
});
