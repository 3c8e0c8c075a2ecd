from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.accounts.factories import create_user
from tests.media.factories import (
    build_image_file,
    create_media,
    create_place_photo,
    list_stored_files,
)
from tests.places.factories import create_place
from waywell.database import db, get_current_time
from waywell.errors import InvalidInputError, NotFoundError
from waywell.media.models import Media, MediaKind
from waywell.media.place_photos import (
    add_place_photo,
    get_place_photo,
    list_place_photos,
    set_cover_photo,
)
from waywell.media.service import claim_upload, delete_unattached_media, store_photo


def test_rollback_deletes_the_stored_files():
    store_photo(build_image_file(), None)

    db.session.rollback()

    assert list_stored_files() == []


def test_member_can_claim_their_own_photo():
    owner = create_user()
    media = create_media(owner_id=owner.id)

    assert claim_upload(media.id, owner.id, field_name="photoId") is media


def test_member_cannot_claim_the_photo_of_another():
    media = create_media(owner_id=create_user().id)

    with pytest.raises(InvalidInputError):
        claim_upload(media.id, create_user().id, field_name="photoId")


def test_video_cannot_be_claimed_as_a_photo():
    media = create_media(owner_id=create_user().id, kind=MediaKind.VIDEO)

    with pytest.raises(InvalidInputError):
        claim_upload(media.id, media.owner_id, field_name="photoId")


def test_only_old_unattached_media_is_deleted_with_its_files():
    attached = add_place_photo(create_place().id, build_image_file(), "The door.", None).media
    unattached, recent = (store_photo(build_image_file(), None) for _ in range(2))
    attached.created_at = unattached.created_at = get_current_time() - timedelta(days=2)
    db.session.commit()

    delete_unattached_media(created_before=get_current_time() - timedelta(days=1))
    db.session.commit()

    assert set(db.session.scalars(select(Media))) == {attached, recent}
    assert {name[:32] for name in list_stored_files()} == {attached.storage_key, recent.storage_key}


def test_every_reference_to_media_is_indexed():
    unindexed_columns = [
        str(foreign_key.parent)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "media.id" and not foreign_key.parent.index
    ]

    assert unindexed_columns == []


def test_place_photo_needs_a_description():
    with pytest.raises(InvalidInputError, match="Describe the photo"):
        add_place_photo(create_place().id, build_image_file(), "  ", None)


def test_cover_photo_is_listed_first():
    place = create_place()
    first, second = (add_place_photo(place.id, build_image_file(), text, None) for text in "ab")

    set_cover_photo(second)

    assert list_place_photos([place.id])[place.id] == [second, first]


def test_photo_is_not_found_through_another_place():
    photo = create_place_photo(create_place())

    with pytest.raises(NotFoundError):
        get_place_photo(create_place().id, photo.id)
