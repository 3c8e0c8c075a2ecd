"""Sample accounts. Sign in with the code that the development mail server prints."""

from dataclasses import dataclass

from waywell.accounts.models import AccessibilityProfile, Role, User
from waywell.database import db, get_current_time

MODERATOR_EMAIL = "moderator@waywell.example"
MEMBER_EMAIL = "member@waywell.example"
REVIEWER_NAMES = (
    "Priya", "Tom H.", "Amara", "Joss", "Mei Lin", "Owen", "Farida", "Callum", "Inès", "Bea",
    "Dev", "Ruth", "Kofi", "Hannah W.", "Mateo", "Siân", "Yusuf", "Greta", "Noor", "Alfie",
    "Camille", "Idris", "Lottie", "Ravi", "Margaret", "Théo", "Zainab", "Finn",
)  # fmt: skip


@dataclass(frozen=True)
class SampleAccounts:
    moderator: User
    member: User
    reviewers: list[User]


def create_accounts() -> SampleAccounts:
    moderator = User(email=MODERATOR_EMAIL, display_name="Morgan", role=Role.MODERATOR)
    member = User(email=MEMBER_EMAIL, display_name="Sam")
    reviewers = [
        User(email=f"reviewer{number}@waywell.example", display_name=name)
        for number, name in enumerate(REVIEWER_NAMES, start=1)
    ]
    db.session.add_all([moderator, member, *reviewers])
    db.session.flush()
    db.session.add(
        AccessibilityProfile(
            user_id=member.id,
            criteria_ids=["wheelchair_access", "accessible_toilet", "induction_loop"],
            default_radius_km=5,
            certified_only=False,
            updated_at=get_current_time(),
        )
    )
    return SampleAccounts(moderator, member, reviewers)
