import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

/**
 * A react-hook-form form validated by a Joi `schema`. `handleSubmit` passes the converted values.
 * `messages` maps the schema's own error codes to translated text.
 */
export function useValidatedForm(schema, defaultValues, messages = {}) {
  const {i18n} = useTranslation();
  const sharedMessages = i18n.getResource(
    i18n.language,
    'translation',
    'validation',
  );
  return useForm({
    defaultValues,
    resolver: joiResolver(schema, {
      abortEarly: false,
      messages: {...sharedMessages, ...messages},
    }),
  });
}
