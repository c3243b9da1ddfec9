import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii, STATUS_TONES, useTheme} from '../theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

export function Badge({label, tone = 'grey', icon, style}) {
  const {tones} = useTheme();
  return (
    <Row
      gap={4}
      style={[styles.badge, {backgroundColor: tones[tone].fill}, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

export const StatusBadge = memo(function StatusBadge({status}) {
  const {t} = useTranslation();
  return (
    <Badge label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
});

const styles = StyleSheet.create({
  badge: {minHeight: 22, paddingHorizontal: 8, borderRadius: radii.badge},
});
