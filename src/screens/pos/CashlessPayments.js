import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Column, IconTile, Notice, Text} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {AmountPanel, LargeAmount} from './AmountPanel';
import {PaymentQrImage} from './PaymentQrImage';

function AmountDue({instruction, amount, isCompact}) {
  return (
    <Column gap={2}>
      <Text variant="small" color="textMuted" align="center">
        {instruction}
      </Text>
      <LargeAmount isCompact={isCompact}>{amount}</LargeAmount>
    </Column>
  );
}

export function CardPayment({amount}) {
  const {t} = useTranslation();
  return (
    <>
      <AmountPanel isFlexible style={[styles.panel, styles.cardPanel]}>
        <IconTile icon="credit-card-wireless-outline" size={88} isRound />
        <AmountDue instruction={t('pos.card.instruction')} amount={amount} />
      </AmountPanel>
      <Notice
        icon="receipt-text-check-outline"
        title={t('pos.card.noticeTitle')}
        message={t('pos.card.noticeMessage')}
      />
    </>
  );
}

export const QrPayment = observer(function QrPayment({amount, isCompact}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {business, isOwner} = useBusinessStore();
  const hasQr = Boolean(business.paymentQrUrl);
  return (
    <>
      <AmountPanel
        isFlexible
        style={[styles.panel, isCompact && styles.compactPanel]}>
        <AmountDue
          instruction={t('pos.qr.instruction')}
          amount={amount}
          isCompact={isCompact}
        />
        {hasQr ? (
          <PaymentQrImage isCompact={isCompact} />
        ) : (
          <Column gap={12} align="center" style={styles.missingQr}>
            <IconTile icon="qrcode" tone="pink" size={88} isRound />
            <Text color="textMuted" align="center">
              {t(isOwner ? 'pos.qr.missingOwner' : 'pos.qr.missingStaff')}
            </Text>
          </Column>
        )}
        {isOwner && (
          <Button
            variant="link"
            icon={hasQr ? 'image-edit-outline' : 'image-plus-outline'}
            label={t(hasQr ? 'pos.qr.change' : 'pos.qr.add')}
            onPress={() => navigation.navigate('PaymentQr')}
          />
        )}
      </AmountPanel>
      <Notice
        icon="bank-outline"
        title={t('pos.qr.noticeTitle')}
        message={t('pos.qr.noticeMessage')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: 10, padding: 16, paddingTop: 22},
  compactPanel: {gap: 6, paddingTop: 8, paddingBottom: 8},
  cardPanel: {gap: 20, paddingBottom: 22},
  missingQr: {paddingTop: 16, paddingHorizontal: 12},
});
