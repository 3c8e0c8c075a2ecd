"""Loads the sample data once: `server/.venv/bin/python -m dev.sample_data`."""

from dev.sample_data.accounts import MODERATOR_EMAIL, create_accounts
from dev.sample_data.articles import create_articles
from dev.sample_data.corrections import create_corrections
from dev.sample_data.drawing import cafe_tour
from dev.sample_data.events import create_events
from dev.sample_data.places import create_places
from dev.sample_data.reviews import create_reviews
from sqlalchemy import make_url, select

from waywell import create_app
from waywell.accounts.models import User
from waywell.config import load_settings
from waywell.database import db
from waywell.tours.processing import process_pending_tours
from waywell.tours.service import upload_tour

ALLOWED_DATABASE_PREFIXES = ("waywell_dev", "waywell_e2e")


def load_sample_data() -> None:
    """Everything but the tour's rendition is one transaction, so a failed run can be repeated."""
    if db.session.scalar(select(User.id).where(User.email == MODERATOR_EMAIL)):
        print("The sample data is already loaded.")
        return
    accounts = create_accounts()
    places = create_places(accounts.moderator)
    create_reviews(places, accounts)
    create_events(places, accounts)
    create_corrections(places, accounts)
    create_articles(accounts.moderator)
    upload_tour(
        places["The Linden Café"].id, cafe_tour.render_cafe_tour(), cafe_tour.DESCRIPTION, None
    )
    db.session.commit()
    process_pending_tours()
    print(f"Loaded {len(places)} sample places.")


def main() -> None:
    settings = load_settings()
    database_name = make_url(settings.database_url).database or ""
    if not database_name.startswith(ALLOWED_DATABASE_PREFIXES):
        raise SystemExit(
            f"Refusing to load sample data into the database {database_name!r}: "
            f"its name must start with {' or '.join(ALLOWED_DATABASE_PREFIXES)}."
        )
    with create_app(settings).app_context():
        load_sample_data()


if __name__ == "__main__":
    main()
