import Joi from 'joi';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as generateId} from 'uuid';
import {
  Button,
  Column,
  CountryOptions,
  ErrorNotice,
  Footnote,
  FormField,
  Header,
  IconButton,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import {nameField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useValidatedForm} from '../../hooks/useValidatedForm';

const businessSchema = Joi.object({
  name: nameField,
  defaultCountry: Joi.string(),
});

export function CreateBusinessScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  // One id for every attempt, so that a retry after a lost response makes one business.
  const [id] = useState(generateId);
  const {control, handleSubmit} = useValidatedForm(businessSchema, {
    name: '',
    defaultCountry: 'MY',
  });
  const creation = useAction(
    handleSubmit(values => session.createBusiness({id, ...values})),
    {onError: null},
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
        />
      }
      isFooterPlain
      footer={
        <Button
          label={t('auth.createBusiness.submit')}
          isLoading={creation.isRunning}
          onPress={creation.run}
        />
      }>
      <Column gap={6} style={styles.introduction}>
        <Text role="heading" variant="title1">
          {t('auth.createBusiness.title')}
        </Text>
        <Text color="textMuted">{t('auth.createBusiness.message')}</Text>
      </Column>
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

const styles = StyleSheet.create({
  introduction: {paddingHorizontal: 4, paddingVertical: 8},
});
