import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Footnote, Header, Screen} from '../../components';
import {accessCodeField} from '../../domain/accessCodes';
import {useRootStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {AccessCodeField} from './AccessCodeField';
import {Introduction} from './Introduction';

const joinSchema = Joi.object({code: accessCodeField});
const FIELD_NAMES_BY_CODE = {
  invite_expired: 'code',
  invite_not_found: 'code',
  invite_revoked: 'code',
  invite_used: 'code',
};

export function JoinBusinessScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useValidatedForm(
    joinSchema,
    {code: ''},
    {'accessCode.length': t('auth.invalidCode')},
  );
  const joining = useFormSubmission(
    form,
    ({code}) => session.joinBusiness(code),
    FIELD_NAMES_BY_CODE,
  );

  return (
    <Screen
      header={<Header title={t('auth.join.header')} />}
      isFooterPlain
      footer={
        <Button
          label={t('auth.join.submit')}
          isLoading={joining.isRunning}
          onPress={joining.run}
        />
      }>
      <Introduction
        title={t('auth.join.title')}
        message={t('auth.join.message')}
      />
      <ErrorNotice error={joining.error} />
      <AccessCodeField
        control={form.control}
        label={t('auth.join.code')}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => joining.run()}
      />
      <Footnote icon="shield-account-outline">
        {t('settings.staff.note')}
      </Footnote>
    </Screen>
  );
}
