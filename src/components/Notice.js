import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../i18n';
import {radii, useTheme} from '../theme';
import {Icon} from './Icon';
import {FadeInView} from './Motion';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** A tinted message. `children` go below it, for a button. */
export function Notice({
  tone = 'blue',
  icon = 'information-outline',
  title,
  message,
  children,
}) {
  const {tones} = useTheme();
  const isError = tone === 'red';
  const Frame = isError ? FadeInView : View;
  return (
    <Frame
      role={isError ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: tones[tone].fill}]}>
      <Row gap={12}>
        <Icon name={icon} color={tone} />
        <Column isFlexible gap={2}>
          {title ? (
            <Text weight="semibold" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Frame>
  );
}

/** Why a form could not be saved. It renders nothing without an `error`. */
export function ErrorNotice({error}) {
  const {t} = useTranslation();
  if (error?.isUnreachable) {
    return (
      <Notice
        tone="red"
        icon="wifi-off"
        title={t('common.cannotConnect.title')}
        message={t('common.cannotConnect.formMessage')}
      />
    );
  }
  return error ? (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={describeError(error)}
    />
  ) : null;
}

/** Marks data that is shown although its reload failed. */
export function StaleNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="amber"
      icon="cloud-off-outline"
      message={t('common.staleData')}
    />
  );
}

/** A quiet remark below a card. */
export function Footnote({icon = 'information-outline', children}) {
  return (
    <Row style={styles.footnote}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.footnoteText}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.button,
  },
  footnote: {alignItems: 'flex-start', paddingHorizontal: 4},
  footnoteText: {flex: 1},
});
