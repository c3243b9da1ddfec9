import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Column,
  Icon,
  IconTile,
  Initials,
  ListRow,
  Row,
  RowGroup,
  Text,
  Touchable,
} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {RoleBadge} from './RoleBadge';

export const ProfileCard = observer(function ProfileCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, member, business, isOwner} = useBusinessStore();
  const countryName = t(`common.countries.${business.defaultCountry}`);
  return (
    <RowGroup dividerInset={74}>
      <Touchable
        isScaled={false}
        onPress={() => navigation.navigate('Account')}>
        <Row gap={12} style={styles.userRow}>
          <Initials name={user.name} size={48} />
          <Column isFlexible gap={2}>
            <Row style={styles.nameLine}>
              <Text variant="headline" numberOfLines={2} style={styles.name}>
                {user.name}
              </Text>
              <RoleBadge role={member.role} />
            </Row>
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {user.email}
            </Text>
          </Column>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Row>
      </Touchable>
      <ListRow
        left={
          <View style={styles.businessTile}>
            <IconTile icon="storefront-outline" tone="grey" />
          </View>
        }
        title={business.name}
        subtitle={
          isOwner
            ? `${t('settings.business.title')} · ${countryName}`
            : countryName
        }
        onPress={
          isOwner ? () => navigation.navigate('BusinessProfile') : undefined
        }
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  userRow: {padding: 14},
  nameLine: {flexWrap: 'wrap', rowGap: 2},
  name: {flexShrink: 1},
  businessTile: {paddingHorizontal: 4},
});
