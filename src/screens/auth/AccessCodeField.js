import {FormField} from '../../components';

export function AccessCodeField(props) {
  return (
    <FormField
      name="code"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}
