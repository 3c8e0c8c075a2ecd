"""Sign-in, profile and account routes."""

from apiflask import APIBlueprint
from flask import request
from flask_jwt_extended import get_jwt

from waywell.accounts import service, sign_in
from waywell.accounts.access import get_current_user, require_member
from waywell.accounts.schemas import (
    AccountUser,
    CodeDelivery,
    CodeRequest,
    CodeVerification,
    Profile,
    ProfileUpdate,
    SignInResult,
)
from waywell.accounts.tokens import issue_token, revoke_token

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/request-code")
@blueprint.input(CodeRequest)
@blueprint.output(CodeDelivery)
@blueprint.doc(operation_id="requestCode")
def request_code(json_data: CodeRequest) -> CodeDelivery:
    """Mail a one-time code. The reply is the same for known and unknown addresses."""
    sign_in.request_code(json_data.email, request.remote_addr)
    return CodeDelivery(expires_in_seconds=sign_in.CODE_LIFETIME_MINUTES * 60)


@blueprint.post("/auth/verify")
@blueprint.input(CodeVerification)
@blueprint.output(SignInResult)
@blueprint.doc(operation_id="verifyCode")
def verify_code(json_data: CodeVerification) -> SignInResult:
    """Exchange a code for a session token. The first sign-in creates the account."""
    user = sign_in.verify_code(json_data.email, json_data.code)
    return SignInResult(token=issue_token(user), user=AccountUser.model_validate(user))


@blueprint.post("/auth/sign-out")
@require_member
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="signOut", security="bearer")
def sign_out() -> str:
    """Revoke the token of this request."""
    revoke_token(get_jwt()["jti"])
    return ""


@blueprint.get("/profile")
@require_member
@blueprint.output(Profile)
@blueprint.doc(operation_id="getProfile", security="bearer")
def get_profile() -> Profile:
    return service.get_profile(get_current_user())


@blueprint.put("/profile")
@require_member
@blueprint.input(ProfileUpdate)
@blueprint.output(Profile)
@blueprint.doc(operation_id="updateProfile", security="bearer")
def update_profile(json_data: ProfileUpdate) -> Profile:
    return service.update_profile(get_current_user(), json_data)


@blueprint.delete("/account")
@require_member
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteAccount", security="bearer")
def delete_account() -> str:
    """Delete the profile and saved items. Reviews and events remain without an author."""
    service.delete_account(get_current_user())
    return ""
