import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footnote,
  Header,
  IconTile,
  ListRow,
  ResourceView,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../components';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {listInvites, listMembers} from '../../services/api/team';
import {ActiveInvite, InactiveInvite} from './InviteRows';
import {InviteSheet} from './InviteSheet';
import {MemberRow} from './MemberRow';

async function fetchTeam(client) {
  const [members, invites] = await Promise.all([
    listMembers(client),
    listInvites(client),
  ]);
  return {members: members.items, invites: invites.items};
}

export const StaffScreen = observer(function StaffScreen() {
  const {t} = useTranslation();
  const team = useRemoteResource(fetchTeam, {isLive: true});
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  function removeRow(listName, id) {
    team.setData({
      ...team.data,
      [listName]: team.data[listName].filter(row => row.id !== id),
    });
  }

  function addInvite(invite) {
    // A live reload may have fetched it already.
    const otherInvites = team.data.invites.filter(({id}) => id !== invite.id);
    team.setData({...team.data, invites: [invite, ...otherInvites]});
  }

  return (
    <Screen
      header={<Header title={t('settings.menu.Staff')} />}
      onRefresh={() => team.load()}
      footer={
        team.data && (
          <Button
            icon="account-plus-outline"
            label={t('settings.invites.open')}
            onPress={() => setIsInviteOpen(true)}
          />
        )
      }>
      <ResourceView resource={team}>
        {({members, invites}) => (
          <>
            <SectionTitle
              title={t('settings.staff.team')}
              detail={t('settings.staff.memberCount', {count: members.length})}
            />
            <RowGroup dividerInset={66}>
              {members.map(member => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onRemoved={() => removeRow('members', member.id)}
                />
              ))}
            </RowGroup>
            <SectionTitle
              title={t('settings.invites.title')}
              detail={t('settings.invites.detail')}
            />
            <RowGroup dividerInset={0}>
              {invites.map(invite =>
                invite.status === 'active' ? (
                  <ActiveInvite
                    key={invite.id}
                    invite={invite}
                    onRevoked={() => removeRow('invites', invite.id)}
                  />
                ) : (
                  <InactiveInvite key={invite.id} invite={invite} />
                ),
              )}
              {invites.length === 0 && (
                <ListRow
                  left={<IconTile icon="ticket-confirmation-outline" />}
                  title={t('settings.invites.emptyTitle')}
                  subtitle={t('settings.invites.emptyMessage')}
                />
              )}
            </RowGroup>
            <Footnote icon="shield-account-outline">
              {t('settings.staff.note')}
            </Footnote>
          </>
        )}
      </ResourceView>
      {isInviteOpen && (
        <InviteSheet
          onCreated={addInvite}
          onClose={() => setIsInviteOpen(false)}
        />
      )}
    </Screen>
  );
});
