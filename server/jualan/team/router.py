from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from jualan.auth.dependencies import CurrentMember, CurrentOwner, CurrentUser
from jualan.businesses.schemas import MemberPublic
from jualan.businesses.transaction import Actor, begin_business_transaction
from jualan.database import open_read_session
from jualan.rate_limits import limits
from jualan.rate_limits.dependencies import ClientAddress
from jualan.rate_limits.service import limit_failures
from jualan.team import invites, members
from jualan.team.schemas import (
    InviteAcceptance,
    InviteCreate,
    InviteList,
    InvitePublic,
    MemberSettingsUpdate,
    TeamMemberList,
)

router = APIRouter(tags=["team"])


@router.post("/invites")
def create_invite(owner: CurrentOwner, request: InviteCreate) -> InvitePublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        return invites.create_invite(transaction, owner.user_id, request)


@router.get("/invites")
def list_invites(owner: CurrentOwner) -> InviteList:
    with open_read_session() as session:
        return InviteList(items=invites.list_invites(session, owner.business_id))


@router.delete("/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(owner: CurrentOwner, invite_id: UUID) -> None:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        invites.revoke_invite(transaction, invite_id)


@router.post("/invites/accept")
def accept_invite(
    caller: CurrentUser, request: InviteAcceptance, address: ClientAddress
) -> MemberPublic:
    with (
        limit_failures(
            limits.FAILURES_PER_ADDRESS.build_bucket(address),
            limits.INVITE_FAILURES_PER_USER.build_bucket(caller.user_id),
        ),
        open_read_session() as session,
    ):
        business_id = invites.load_invite_by_code(session, request.code).business_id
    actor = Actor("member", caller.user_id, caller.name)
    with begin_business_transaction(business_id, actor) as transaction:
        member = invites.accept_invite(transaction, caller.user_id, request.code)
    return MemberPublic.model_validate(member)


@router.get("/members")
def list_members(owner: CurrentOwner) -> TeamMemberList:
    with open_read_session() as session:
        return TeamMemberList(items=members.list_members(session, owner.business_id))


@router.delete("/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(owner: CurrentOwner, member_id: UUID) -> None:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        members.remove_member(transaction, member_id)


@router.patch("/member")
def update_member_settings(caller: CurrentMember, request: MemberSettingsUpdate) -> MemberPublic:
    with begin_business_transaction(caller.business_id, caller.actor) as transaction:
        member = members.update_member_settings(transaction, caller.user_id, request)
    return MemberPublic.model_validate(member)
