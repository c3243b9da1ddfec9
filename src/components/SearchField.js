import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../domain/limits';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {ScanButton} from './ScanButton';
import {Row} from './Stack';
import {Input} from './TextField';

/** `onScan` adds a barcode button, which is shown while the field is empty. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  onScan,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="controlBorder"
          onPress={() => onChangeText('')}
        />
      ) : (
        onScan && <ScanButton onScan={onScan} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    minHeight: 46,
    paddingLeft: 12,
    paddingRight: 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {minHeight: MIN_TOUCH_SIZE},
}));
