import {FormField, ScanButton} from '../../components';

/** The field `name` of `form`, typed or scanned. */
export function BarcodeField({form, name, ...props}) {
  function handleScan(code) {
    form.setValue(name, code, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <FormField
      control={form.control}
      name={name}
      autoCapitalize="none"
      autoCorrect={false}
      right={<ScanButton onScan={handleScan} />}
      {...props}
    />
  );
}
