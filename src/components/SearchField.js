import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../domain/limits';
import {useStableCallback} from '../hooks/useStableCallback';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {ScanButton} from './ScanButton';
import {Row} from './Stack';
import {Input} from './TextField';

/**
 * Shows typed text at once and passes it to `onChangeText` in a later task, so keys that arrive
 * during a search cause one more search, not one each. `onSubmit` receives the text on Enter.
 * `onScan` adds a barcode button, which is shown while the field is empty.
 */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  onSubmit,
  onScan,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  // Null once the typed text has become `value`.
  const [draftText, setDraftText] = useState(null);
  const text = draftText ?? value;
  const timerRef = useRef(null);
  const isSubmittedRef = useRef(false);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const commitText = useStableCallback(nextText => {
    clearTimeout(timerRef.current);
    setDraftText(null);
    onChangeText(nextText);
  });

  function handleChangeText(nextText) {
    isSubmittedRef.current = false;
    setDraftText(nextText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(commitText, 0, nextText);
  }

  // A phone delivers queued events without a render between them, so `text` may lack the last keys.
  function handleSubmit({nativeEvent}) {
    // A scanner that ends its code with CR and LF presses Enter twice.
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      commitText(nativeEvent.text);
      onSubmit?.(nativeEvent.text);
    }
  }

  function handleBlur() {
    isSubmittedRef.current = false;
  }

  return (
    <Row style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        onBlur={handleBlur}
        placeholder={placeholder}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...inputProps}
      />
      {text ? (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="controlBorder"
          onPress={() => commitText('')}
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
