/** @import {InviteCreate, InviteList, InvitePublic, MemberPublic, MemberSettingsUpdate, TeamMemberList} from './schema' */

/** @returns {Promise<TeamMemberList>} */
export const listMembers = client => client.get('/members');

export const removeMember = (client, memberId) =>
  client.delete(`/members/${memberId}`);

/**
 * @param {MemberSettingsUpdate} request
 * @returns {Promise<MemberPublic>}
 */
export const updateMemberSettings = (client, request) =>
  client.patch('/member', request);

/** @returns {Promise<InviteList>} */
export const listInvites = client => client.get('/invites');

/**
 * @param {InviteCreate} request
 * @returns {Promise<InvitePublic>}
 */
export const createInvite = (client, request) =>
  client.post('/invites', request);

export const revokeInvite = (client, inviteId) =>
  client.delete(`/invites/${inviteId}`);

/** @returns {Promise<MemberPublic>} */
export const acceptInvite = (client, code) =>
  client.post('/invites/accept', {code});
