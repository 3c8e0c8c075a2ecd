import os
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from tests.accounts.factories import create_user
from waywell.accounts.models import SessionToken
from waywell.accounts.tokens import issue_token
from waywell.database import db
from waywell.jobs.clean_up import delete_expired_data
from waywell.jobs.queue import TaskName, create_celery
from waywell.media.storage import get_staging_root


def test_expired_token_is_deleted(app):
    issue_token(create_user(), lifetime=timedelta(seconds=-1))

    delete_expired_data()

    assert db.session.scalars(select(SessionToken)).all() == []


def test_only_old_staging_directories_are_deleted(app):
    old_directory, new_directory = get_staging_root() / "old", get_staging_root() / "new"
    old_directory.mkdir(parents=True)
    new_directory.mkdir()
    os.utime(old_directory, (0, 0))

    delete_expired_data()

    assert (old_directory.exists(), new_directory.exists()) == (False, True)


# kombu 5.7 uses a loader strategy that SQLAlchemy 2.1 deprecates.
@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy")
def test_only_consumed_broker_rows_are_deleted(app, settings):
    with (
        create_celery(settings.model_copy(update={"celery_broker_url": None})) as celery,
        celery.connection_for_write() as connection,
    ):
        for _ in range(2):
            celery.send_task(TaskName.SEND_MAIL.value, connection=connection)
        celery.amqp.default_queue(connection).get(no_ack=True)

    delete_expired_data()

    assert db.session.scalars(text("SELECT visible FROM kombu_message")).all() == [True]
