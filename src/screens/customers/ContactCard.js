import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AddressLine,
  Button,
  Card,
  Column,
  CustomerAvatar,
  Row,
  Text,
} from '../../components';
import {getCallUrl, getWhatsAppUrl} from '../../domain/phoneNumbers';
import {useExternalActions} from '../../hooks/useExternalActions';
import {formatTime} from '../../i18n/dates';

export function ContactCard({customer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openUrl} = useExternalActions();
  const {name, phone, phoneE164, address, country} = customer;

  return (
    <Card padding={14} gap={14}>
      <Row gap={12}>
        <CustomerAvatar name={name} size={56} />
        <Column isFlexible gap={1}>
          <Text role="heading" variant="title2">
            {name ?? t('common.unnamedCustomer')}
          </Text>
          <Text selectable>{phone}</Text>
          <Text variant="caption" color="textMuted">
            {t('customers.detail.since', {
              month: formatTime(customer.firstOrderAt, 'MMMM yyyy'),
            })}
          </Text>
        </Column>
      </Row>
      <Row style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          icon="phone"
          label={t('customers.detail.call')}
          onPress={() => openUrl(getCallUrl(phoneE164, country))}
          style={styles.action}
        />
        <Button
          isCompact
          variant="success"
          icon="whatsapp"
          label={t('customers.detail.whatsApp')}
          onPress={() => openUrl(getWhatsAppUrl(phoneE164, country))}
          style={styles.action}
        />
        <Button
          isCompact
          icon="plus"
          label={t('customers.detail.order')}
          aria-label={t('customers.detail.newOrder')}
          onPress={() =>
            navigation.navigate('OrderForm', {
              customer: {name, phone, address, country},
            })
          }
          style={styles.action}
        />
      </Row>
      {address && <AddressLine address={address} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {flexWrap: 'wrap'},
  action: {flexGrow: 1},
});
