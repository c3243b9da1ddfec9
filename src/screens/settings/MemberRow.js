import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, IconButton, Initials, Row, Text} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {removeMember} from '../../services/api/team';
import {RoleBadge} from './RoleBadge';

export function MemberRow({member, onRemoved}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const confirm = useConfirm();
  const {name} = member;
  const isOwner = member.role === 'owner';
  const removal = useAction(async () => {
    const isConfirmed = await confirm({
      artwork: <Initials name={name} size={60} />,
      title: t('settings.staff.removeTitle', {name}),
      message: t('settings.staff.removeMessage'),
      confirmLabel: t('settings.staff.removeConfirm'),
    });
    if (isConfirmed) {
      await removeMember(client, member.id);
      onRemoved();
      showToast(t('settings.staff.removed', {name}));
    }
  });

  return (
    <Row gap={12} style={styles.row}>
      <Initials name={name} />
      <Column isFlexible gap={2}>
        <Row style={styles.nameLine}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {name}
            {isOwner && (
              <Text color="textMuted"> {t('settings.staff.you')}</Text>
            )}
          </Text>
          <RoleBadge role={member.role} />
        </Row>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {member.email}
        </Text>
      </Column>
      {!isOwner && (
        <IconButton
          icon="account-remove-outline"
          size={22}
          color="textMuted"
          label={t('settings.staff.remove', {name})}
          onPress={removal.run}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14, paddingVertical: 12},
  nameLine: {flexWrap: 'wrap', rowGap: 2},
  name: {flexShrink: 1},
  removeButton: {marginHorizontal: -10},
});
