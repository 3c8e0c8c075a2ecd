import shutil
import subprocess

import psycopg
import pytest

from tests.accounts.factories import create_auth_headers
from tests.faults.postgres import find_postgres_program
from tests.media.factories import build_image_file
from tests.places.factories import BRISTOL, create_place
from tests.processes import run_web
from tests.reviews.factories import create_review
from waywell.database import db
from waywell.media.place_photos import add_place_photo

pytestmark = pytest.mark.faults


def test_backup_restored_into_an_empty_database_serves_the_same_data(
    app, settings, cluster, http_client, tmp_path
):
    place = create_place(certified=True, criteria={"wheelchair_access": "yes"})
    create_review(place_id=place.id)
    photo = add_place_photo(place.id, build_image_file(), "The door.", None)
    headers = create_auth_headers()
    db.session.commit()
    paths = [
        f"/places?lat={BRISTOL['lat']}&lon={BRISTOL['lon']}&q=linden&criteria=wheelchair_access",
        f"/places/{place.id}",
        f"/reviews?targetType=place&targetId={place.id}",
        f"/media/{photo.media.file_name}",
        "/profile",
    ]

    def read_responses(**setting_overrides):
        with run_web(settings, **setting_overrides) as web:
            return [
                http_client.get(web.url + path, headers=headers).raise_for_status().content
                for path in paths
            ]

    dump_path, restored_url = tmp_path / "waywell.dump", cluster.get_url("restored")
    dump_arguments = ["--format=custom", "--file", dump_path, settings.database_url]
    subprocess.run([find_postgres_program("pg_dump"), *dump_arguments], check=True)
    shutil.copytree(settings.media_directory, tmp_path / "media")
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute("CREATE DATABASE restored")
    restore_arguments = ["--no-owner", "--single-transaction", "--dbname", restored_url, dump_path]
    subprocess.run([find_postgres_program("pg_restore"), *restore_arguments], check=True)

    assert (
        read_responses(database_url=restored_url, media_directory=tmp_path / "media")
        == read_responses()
    )
