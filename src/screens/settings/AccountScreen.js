import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  Header,
  IconRow,
  Initials,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import {useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {NameSheet} from './NameSheet';

export const AccountScreen = observer(function AccountScreen({navigation}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const confirm = useConfirm();
  const [isNameOpen, setIsNameOpen] = useState(false);
  const {user} = session.profile;
  const signOut = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'logout',
      title: t('settings.signOutEverywhere.title'),
      message: t('settings.signOutEverywhere.message'),
      confirmLabel: t('settings.signOutEverywhere.confirm'),
    });
    if (isConfirmed) {
      await session.signOutEverywhere();
    }
  });

  return (
    <Screen header={<Header title={t('settings.account.title')} />}>
      <Column gap={4} align="center" style={styles.identity}>
        <Initials name={user.name} size={76} style={styles.initials} />
        <Text variant="title2" align="center" style={styles.text}>
          {user.name}
        </Text>
        <Text color="textMuted" align="center" style={styles.text}>
          {user.email}
        </Text>
      </Column>
      <RowGroup>
        <IconRow
          icon="account-outline"
          title={t('settings.account.name')}
          value={user.name}
          onPress={() => setIsNameOpen(true)}
        />
      </RowGroup>
      <SectionTitle title={t('settings.account.security')} />
      <RowGroup>
        <IconRow
          icon="lock-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <IconRow
          icon="cellphone-remove"
          title={t('settings.signOutEverywhere.label')}
          onPress={signOut.run}
        />
      </RowGroup>
      <RowGroup>
        <IconRow
          icon="trash-can-outline"
          title={t('settings.deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isNameOpen && <NameSheet onClose={() => setIsNameOpen(false)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  identity: {paddingVertical: 12},
  initials: {marginBottom: 8},
  text: {alignSelf: 'stretch'},
});
