import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  Footnote,
  Header,
  Icon,
  IconTile,
  ListSkeleton,
  Notice,
  ResourceView,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
  Touchable,
} from '../../../components';
import {getCourierAccountState} from '../../../domain/channels';
import {useToday} from '../../../hooks/stores';
import {useRemoteResource} from '../../../hooks/useRemoteResource';
import {formatDateTime} from '../../../i18n/dates';
import {listCourierAccounts} from '../../../services/api/couriers';
import {StateBadge} from '../StateBadge';
import {usePolling} from '../usePolling';

const TONES = {jnt: 'red', ninja_van: 'violet', spx: 'orange', dhl: 'amber'};

export const CouriersScreen = observer(function CouriersScreen({navigation}) {
  const {t} = useTranslation();
  const resource = useRemoteResource(listCourierAccounts, {isLive: true});
  usePolling(resource);
  return (
    <Screen
      header={<Header title={t('channels.couriers.title')} />}
      onRefresh={() => resource.load()}>
      <ResourceView
        resource={resource}
        skeleton={<ListSkeleton rowCount={4} />}>
        {({items}) => (
          <>
            <Notice
              icon="truck-fast-outline"
              title={t('channels.couriers.introTitle')}
              message={t('channels.couriers.introMessage')}
            />
            <SectionTitle title={t('channels.couriers.accounts')} />
            <RowGroup dividerInset={66}>
              {items.map(account => (
                <AccountRow
                  key={account.provider}
                  account={account}
                  onPress={() =>
                    navigation.navigate('CourierAccount', {account})
                  }
                />
              ))}
            </RowGroup>
            <Footnote icon="open-in-new">
              {t('channels.couriers.otherCouriers')}
            </Footnote>
            <Footnote icon="shopping-outline">
              {t('channels.couriers.shopeeOrders')}
            </Footnote>
          </>
        )}
      </ResourceView>
    </Screen>
  );
});

function AccountRow({account, onPress}) {
  const {t} = useTranslation();
  const today = useToday();
  const {provider, errorCode, errorAt} = account;
  return (
    <Touchable isScaled={false} onPress={onPress}>
      <Row gap={12} style={styles.row}>
        <IconTile icon="truck-outline" tone={TONES[provider]} />
        <Column isFlexible gap={4}>
          <Row gap={4} justify="space-between" style={styles.summary}>
            <Text weight="semibold">
              {t(`channels.couriers.providers.${provider}.name`)}
            </Text>
            <StateBadge state={getCourierAccountState(account)} />
          </Row>
          {errorCode && (
            <Text variant="small" color="textMuted">
              {t(`channels.couriers.errors.${errorCode}`, {
                time: formatDateTime(errorAt, today),
              })}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {padding: 14},
  summary: {flexWrap: 'wrap'},
});
