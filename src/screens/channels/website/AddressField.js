import {useTranslation} from 'react-i18next';
import {Column, IconButton, Row, Text} from '../../../components';
import {createThemedStyles, radii} from '../../../theme';
import {useExternalActions} from '../../../hooks/useExternalActions';

export function AddressField({url}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {copyText} = useExternalActions();
  return (
    <Row gap={4} style={styles.field}>
      <Column isFlexible gap={2}>
        <Text variant="caption" color="textMuted">
          {t('channels.website.address')}
        </Text>
        <Text selectable variant="small" color="textStrong">
          {url}
        </Text>
      </Column>
      <IconButton
        icon="content-copy"
        size={20}
        color="link"
        label={t('channels.website.copyAddress')}
        onPress={() => copyText(url)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    paddingLeft: 12,
    paddingRight: 2,
    paddingVertical: 6,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
}));
