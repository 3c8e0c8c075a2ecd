"""Deletes expired and unused data."""

from datetime import timedelta

from sqlalchemy import inspect, text

from waywell.accounts.sign_in import delete_expired_credentials
from waywell.database import db, get_current_time
from waywell.media.service import delete_unattached_media
from waywell.media.storage import delete_staging_directories

UNATTACHED_MEDIA_LIFETIME = timedelta(days=1)


def delete_expired_data() -> None:
    cutoff_time = get_current_time() - UNATTACHED_MEDIA_LIFETIME
    delete_expired_credentials()
    delete_consumed_messages()
    db.session.commit()
    delete_unattached_media(created_before=cutoff_time)
    db.session.commit()
    delete_staging_directories(modified_before=cutoff_time)


def delete_consumed_messages() -> None:
    """kombu's SQL transport only marks them. Its table is absent with another broker."""
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
