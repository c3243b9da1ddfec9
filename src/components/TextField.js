import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, TextInput} from 'react-native';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  typography,
  useTheme,
} from '../theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {FadeInView} from './Motion';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** A bare text input in the theme's font and colours. */
export function Input({style, ...props}) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // Blurring before the next field's focus would close and reopen the keyboard.
      submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export function FieldError({message}) {
  const styles = useStyles();
  return message ? (
    <FadeInView role="alert">
      <Row gap={6} style={styles.message}>
        <Icon
          name="alert-circle"
          size={16}
          color="danger"
          style={styles.messageIcon}
        />
        <Text variant="small" color="danger" style={styles.messageText}>
          {message}
        </Text>
      </Row>
    </FadeInView>
  ) : null;
}

/** A labelled field. `prefix` is text before the value, and `right` an element after it. */
export function TextField({
  label,
  prefix,
  right,
  hint,
  error,
  style,
  ref,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  // An empty field shows its label where the value will be.
  const isLabelCentered =
    !isFocused &&
    !inputProps.value &&
    !prefix &&
    !inputProps.placeholder &&
    !inputProps.multiline;

  function setInputRef(input) {
    inputRef.current = input;
    ref?.(input);
  }

  return (
    <Column gap={6} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[
          styles.field,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}>
        <Column isFlexible gap={2} style={styles.texts}>
          <Text
            aria-hidden
            variant={isLabelCentered ? 'body' : 'caption'}
            color={error ? 'danger' : 'textMuted'}
            numberOfLines={1}
            style={isLabelCentered && styles.centeredLabel}>
            {label}
          </Text>
          <Row gap={3}>
            {prefix ? <Text color="textMuted">{prefix}</Text> : null}
            <Input
              ref={setInputRef}
              aria-label={label}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur?.();
              }}
              style={inputProps.multiline && styles.multiline}
              {...inputProps}
            />
          </Row>
        </Column>
        {right}
      </Pressable>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="textMuted" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormField({control, name, ...props}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function EmailField(props) {
  const {t} = useTranslation();
  return (
    <FormField
      name="email"
      label={t('common.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typography.body.lineHeight,
    padding: 0,
    color: colors.textStrong,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 40, textAlignVertical: 'top'},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  centeredLabel: {top: 10, marginBottom: -4, pointerEvents: 'none'},
  texts: {paddingVertical: 8, paddingRight: 8},
  focused: {
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    backgroundColor: colors.surface,
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  message: {alignItems: 'flex-start', paddingHorizontal: 2},
  messageIcon: {marginTop: 1},
  messageText: {flex: 1},
}));
