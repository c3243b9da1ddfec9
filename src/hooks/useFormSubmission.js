import {describeError} from '../i18n';
import {useServices} from './stores';
import {useAction} from './useAction';

/**
 * A `useAction` that validates `form` and calls `submit(values)`. A failure whose code is in
 * `fieldNamesByCode` is shown at that field; any other is kept in `error`.
 */
export function useFormSubmission(form, submit, fieldNamesByCode = {}) {
  const {haptics} = useServices();

  async function submitValues(values) {
    try {
      await submit(values);
    } catch (error) {
      const fieldName = fieldNamesByCode[error.code];
      if (!fieldName) {
        throw error;
      }
      haptics.trigger('notificationError');
      form.setError(
        fieldName,
        {message: describeError(error)},
        {shouldFocus: true},
      );
    }
  }
  return useAction(form.handleSubmit(submitValues), {onError: null});
}
