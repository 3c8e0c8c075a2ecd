"""A place's photos and their descriptions."""

from functools import partial

from apiflask import APIBlueprint
from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from waywell.backoffice import place_media
from waywell.backoffice.access import allow_upload, get_moderator
from waywell.backoffice.forms import (
    DescriptionForm,
    build_photo_field,
    build_text_field,
    render_form_page,
)
from waywell.media.place_photos import get_place_photo, list_place_photos, set_cover_photo
from waywell.media.service import MAX_PHOTO_BYTES
from waywell.places.lookup import get_place

blueprint = APIBlueprint(
    "photos", __name__, url_prefix="/places/<id:place_id>/photos", enable_openapi=False
)


class PhotoDescriptionForm(DescriptionForm):
    description = build_text_field(
        "Description",
        300,
        required_message="Describe the photo for people who cannot see it.",
        description="Screen readers say this for the photo. Mention steps, doors and space.",
        is_multiline=True,
    )


class PhotoUploadForm(PhotoDescriptionForm):
    file = build_photo_field("Photo")


@blueprint.route("", methods=["GET", "POST"])
@allow_upload(MAX_PHOTO_BYTES)
def list_photos(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    form = PhotoUploadForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            place_media.add_photo(
                place_id, form.file.data.stream, str(form.description.data), get_moderator()
            )
            return redirect_to_photos(place_id, "Photo added.")
    photos = list_place_photos([place_id])[place_id]
    return render_form_page("places/photos.html", form, place=place, photos=photos)


@blueprint.route("/<id:photo_id>", methods=["GET", "POST"])
def edit_photo(place_id: int, photo_id: int) -> ResponseReturnValue:
    form = PhotoDescriptionForm.from_request()
    describe = partial(place_media.describe_photo, place_id, photo_id, author=get_moderator())
    if form.save_edit(describe):
        return redirect_to_photos(place_id, "Description saved.")
    photo = get_place_photo(place_id, photo_id)
    form.prefill(photo.description)
    return render_form_page("places/photo.html", form, place=get_place(place_id), photo=photo)


@blueprint.post("/<id:photo_id>/cover")
def make_cover(place_id: int, photo_id: int) -> ResponseReturnValue:
    set_cover_photo(get_place_photo(place_id, photo_id))
    return redirect_to_photos(place_id, "Cover photo changed.")


@blueprint.post("/<id:photo_id>/remove")
def remove_photo(place_id: int, photo_id: int) -> ResponseReturnValue:
    place_media.remove_photo(place_id, photo_id, get_moderator())
    return redirect_to_photos(place_id, "Photo removed.")


def redirect_to_photos(place_id: int, confirmation: str) -> ResponseReturnValue:
    flash(confirmation)
    return redirect(url_for(".list_photos", place_id=place_id))
