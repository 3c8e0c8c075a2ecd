"""Profiles, roles and account deletion."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from waywell.accounts.models import DEFAULT_RADIUS_KM, AccessibilityProfile, Role, User
from waywell.accounts.schemas import Profile, ProfileUpdate
from waywell.accounts.sign_in import get_or_create_user, normalize_email
from waywell.database import db, get_current_time


def get_profile(user: User) -> Profile:
    stored = db.session.get(AccessibilityProfile, user.id, populate_existing=True)
    return Profile(
        user_id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        criteria_ids=stored.criteria_ids if stored else [],
        default_radius_km=stored.default_radius_km if stored else DEFAULT_RADIUS_KM,
        certified_only=stored.certified_only if stored else False,
        updated_at=stored.updated_at if stored else user.created_at,
    )


def update_profile(user: User, update: ProfileUpdate) -> Profile:
    values = update.model_dump(by_alias=False, exclude_none=True)
    user.display_name = values.pop("display_name", user.display_name)
    values["updated_at"] = get_current_time()
    db.session.execute(
        insert(AccessibilityProfile)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[AccessibilityProfile.user_id], set_=values)
    )
    return get_profile(user)


def set_role(email: str, role: Role) -> User:
    """Give the account of `email` the `role`, creating the account if needed."""
    user = get_or_create_user(normalize_email(email))
    user.role = role
    return user


def delete_account(user: User) -> None:
    """Foreign keys delete the member's private rows and anonymise their public ones."""
    db.session.execute(delete(User).where(User.id == user.id))
