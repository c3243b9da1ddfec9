import {useNavigation} from '@react-navigation/native';
import Joi from 'joi';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Footnote,
  Header,
  IconRow,
  Notice,
  PasswordField,
  ResourceView,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../components';
import {passwordField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {RemoteResource} from '../../models/RemoteResource';
import {getDeletionSummary} from '../../services/api/account';

const deletionSchema = Joi.object({password: passwordField});

export const DeleteAccountScreen = observer(function DeleteAccountScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const confirm = useConfirm();
  // `useRemoteResource` needs a business, which this user may not have.
  const [summary] = useState(
    () => new RemoteResource(() => getDeletionSummary(session.client)),
  );
  const form = useValidatedForm(deletionSchema, {password: ''});
  const unsentCount =
    session.unsentEntryCount + session.orphanedOutboxes.orders.length;

  useEffect(() => {
    summary.load();
  }, [summary]);

  async function deleteAccount({password}) {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
    });
    if (isConfirmed) {
      await session.deleteAccount(password);
      showToast(t('settings.deletion.done'));
    }
  }
  const deletion = useFormSubmission(form, deleteAccount, {
    wrong_password: 'password',
  });

  return (
    <Screen
      header={<Header title={t('settings.deletion.title')} />}
      footer={
        summary.data && (
          <Button
            variant="destructive"
            label={t('settings.deletion.submit')}
            isLoading={deletion.isRunning}
            onPress={deletion.run}
          />
        )
      }>
      <ResourceView resource={summary}>
        {({business}) => (
          <>
            {unsentCount > 0 && (
              <Notice
                tone="amber"
                icon="cloud-upload-outline"
                title={t('settings.signOut.title', {count: unsentCount})}
                message={t('settings.deletion.unsentMessage')}
              />
            )}
            <DeletionSummary profile={session.profile} business={business} />
            <ErrorNotice error={deletion.error} />
            <PasswordField
              control={form.control}
              name="password"
              label={t('settings.password.current')}
              autoComplete="current-password"
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
});

/** `business` is the `BusinessDeletionSummary` of an owner, or null. */
function DeletionSummary({profile, business}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const countRows = [
    {
      icon: 'clipboard-text-outline',
      key: 'common.orderCount',
      count: business?.orderCount,
    },
    {
      icon: 'tag-outline',
      key: 'settings.deletion.productCount',
      count: business?.productCount,
    },
    {
      icon: 'camera-outline',
      key: 'settings.deletion.proofCount',
      count: business?.proofCount,
    },
    {
      icon: 'account-multiple-outline',
      key: 'settings.deletion.staffCount',
      count: business?.staffCount,
    },
  ].filter(({count}) => count > 0);

  return (
    <>
      <SectionTitle title={t('settings.deletion.heading')} />
      <RowGroup>
        <IconRow
          icon="account-outline"
          title={t('settings.deletion.account')}
          subtitle={profile.user.email}
        />
        {business && (
          <IconRow
            icon="storefront-outline"
            title={business.name}
            subtitle={t('settings.deletion.business')}
          />
        )}
        {countRows.map(({icon, key, count}) => (
          <IconRow key={key} icon={icon} title={t(key, {count})} />
        ))}
      </RowGroup>
      {business && (
        <Button
          variant="tonal"
          isCompact
          icon="tray-arrow-up"
          label={t('settings.deletion.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      )}
      {profile.member && !business && (
        <Footnote>{t('settings.deletion.staffNote')}</Footnote>
      )}
    </>
  );
}
