import Joi from 'joi';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateId} from 'uuid';
import {
  Button,
  CountryOptions,
  ErrorNotice,
  Footnote,
  FormField,
  Header,
  IconButton,
  Screen,
  SectionTitle,
  UnsentSalesNotice,
} from '../../components';
import {nameField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {Introduction} from './Introduction';

const businessSchema = Joi.object({
  name: nameField,
  defaultCountry: Joi.string(),
});

export function CreateBusinessScreen({navigation}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  // One id for every attempt, so that a retry after a lost response makes one business.
  const [id] = useState(generateId);
  const form = useValidatedForm(businessSchema, {
    name: '',
    defaultCountry: 'MY',
  });
  const {control} = form;
  const creation = useFormSubmission(form, values =>
    session.createBusiness({id, ...values}),
  );

  return (
    <Screen
      header={
        <Header
          title={t('auth.createBusiness.header')}
          left={
            <IconButton
              icon="logout"
              label={t('common.signOut')}
              onPress={() => session.signOut()}
            />
          }
          right={
            <IconButton
              icon="account-circle-outline"
              label={t('settings.account.title')}
              onPress={() => navigation.navigate('Account')}
            />
          }
        />
      }
      isFooterPlain
      footer={
        <>
          <Button
            label={t('auth.createBusiness.submit')}
            isLoading={creation.isRunning}
            onPress={creation.run}
          />
          <Button
            variant="tonal"
            icon="ticket-confirmation-outline"
            label={t('auth.createBusiness.join')}
            onPress={() => navigation.navigate('JoinBusiness')}
          />
        </>
      }>
      <UnsentSalesNotice />
      <Introduction
        title={t('auth.createBusiness.title')}
        message={t('auth.createBusiness.message')}
      />
      <ErrorNotice error={creation.error} />
      <FormField
        control={control}
        name="name"
        label={t('auth.createBusiness.name')}
        autoCapitalize="words"
      />
      <SectionTitle title={t('auth.createBusiness.country')} />
      <Controller
        control={control}
        name="defaultCountry"
        render={({field}) => (
          <CountryOptions value={field.value} onChange={field.onChange} />
        )}
      />
      <Footnote>{t('auth.createBusiness.currencyNote')}</Footnote>
    </Screen>
  );
}
