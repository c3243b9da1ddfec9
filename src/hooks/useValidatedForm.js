import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from './stores';

/**
 * A react-hook-form form validated by a Joi `schema`. `handleSubmit` passes the converted values,
 * or triggers the error haptic.
 * `messages` maps the schema's own error codes to translated text.
 */
export function useValidatedForm(schema, defaultValues, messages = {}) {
  const {i18n} = useTranslation();
  const {haptics} = useServices();
  const sharedMessages = i18n.getResource(
    i18n.language,
    'translation',
    'validation',
  );
  const form = useForm({
    defaultValues,
    resolver: joiResolver(schema, {
      abortEarly: false,
      messages: {...sharedMessages, ...messages},
    }),
  });

  function handleSubmit(onValid, onInvalid) {
    return form.handleSubmit(onValid, () => {
      haptics.trigger('notificationError');
      onInvalid?.();
    });
  }

  return {...form, handleSubmit};
}
