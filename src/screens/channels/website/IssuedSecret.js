import {useTranslation} from 'react-i18next';
import {Button, Column, Notice, Row, Text} from '../../../components';
import {createThemedStyles, radii} from '../../../theme';
import {useExternalActions} from '../../../hooks/useExternalActions';

/** Shows the value of `secret`, from `useIssuedSecret`, or the button that issues one. */
export function IssuedSecret({secret}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {copyText} = useExternalActions();
  const {value, textKey, isIssued, issuing, hideValue} = secret;

  if (!value) {
    return (
      <Button
        isCompact
        variant={isIssued ? 'outline' : 'tonal'}
        icon={isIssued ? 'key-change' : 'key-outline'}
        label={t(`${textKey}.${isIssued ? 'replace' : 'create'}`)}
        isLoading={issuing.isRunning}
        onPress={issuing.run}
      />
    );
  }
  return (
    <Column gap={10}>
      <Notice
        tone="amber"
        icon="eye-outline"
        title={t(`${textKey}.shownOnce`)}
        message={t('channels.secrets.shownOnceMessage')}
      />
      <Column gap={4} style={styles.panel}>
        <Text variant="caption" color="onBannerMuted">
          {t(`${textKey}.label`)}
        </Text>
        <Text selectable variant="button" color="onBanner">
          {value}
        </Text>
      </Column>
      <Row style={styles.actions}>
        <Button
          isCompact
          icon="content-copy"
          label={t(`${textKey}.copy`)}
          onPress={() => copyText(value)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="outline"
          label={t('channels.secrets.saved')}
          onPress={hideValue}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    padding: 12,
    borderRadius: radii.field,
    backgroundColor: colors.banner,
  },
  actions: {flexWrap: 'wrap'},
  action: {flexGrow: 1, minWidth: '47%', minHeight: 48},
}));
