import {useTranslation} from 'react-i18next';
import {Badge, Button, Column, ListRow, Row, Text} from '../../components';
import {formatAccessCode} from '../../domain/accessCodes';
import {getLocalDate} from '../../domain/time';
import {useBusinessStore, useServices, useToday} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useExternalActions} from '../../hooks/useExternalActions';
import {formatShortDate} from '../../i18n/dates';
import {revokeInvite} from '../../services/api/team';
import {CARD_GAP, createThemedStyles, radii} from '../../theme';

export function ActiveInvite({invite, onRevoked}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {client, business} = useBusinessStore();
  const {share} = useServices();
  const {copyText} = useExternalActions();
  const confirm = useConfirm();
  const code = formatAccessCode(invite.code);
  const date = formatShortDate(getLocalDate(invite.expiresAt), useToday());

  const sharing = useAction(() =>
    share.shareText({
      title: business.name,
      message: t('settings.invites.shareMessage', {
        business: business.name,
        code,
        date,
      }),
    }),
  );
  const revocation = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'ticket-confirmation-outline',
      title: t('settings.invites.revokeTitle'),
      message: t('settings.invites.revokeMessage', {code}),
      confirmLabel: t('settings.invites.revokeConfirm'),
      cancelLabel: t('settings.invites.revokeCancel'),
    });
    if (isConfirmed) {
      await revokeInvite(client, invite.id);
      onRevoked();
    }
  });

  return (
    <Column gap={CARD_GAP} style={styles.invite}>
      <Column gap={2} style={styles.ticket}>
        <Text selectable variant="title1" align="center" style={styles.code}>
          {code}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {t('settings.invites.expires', {date})}
        </Text>
        {invite.email && (
          <Text variant="small" color="textMuted" align="center">
            {t('settings.invites.mailedTo', {email: invite.email})}
          </Text>
        )}
      </Column>
      <Row style={styles.actions}>
        <Button
          variant="tonal"
          isCompact
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={sharing.run}
          style={styles.action}
        />
        <Button
          variant="tonal"
          isCompact
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copyText(code)}
          style={styles.action}
        />
        <Button
          variant="destructiveOutline"
          isCompact
          label={t('settings.invites.revoke')}
          onPress={revocation.run}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

/** An invite that is used or expired. */
export function InactiveInvite({invite}) {
  const {t} = useTranslation();
  const {status, usedAt, expiresAt, usedByName} = invite;
  const date = formatShortDate(getLocalDate(usedAt ?? expiresAt), useToday());
  const detail = t(`settings.invites.${status}Detail`, {date});
  return (
    <ListRow
      title={formatAccessCode(invite.code)}
      subtitle={usedByName ? `${usedByName} · ${detail}` : detail}
      right={
        <Badge
          label={t(`settings.invites.${status}`)}
          tone={status === 'used' ? 'green' : 'grey'}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  invite: {padding: 14},
  ticket: {
    padding: 12,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.selectedBackground,
  },
  code: {letterSpacing: 3},
  actions: {flexWrap: 'wrap'},
  action: {flexGrow: 1},
}));
