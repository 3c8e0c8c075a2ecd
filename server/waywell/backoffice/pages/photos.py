"""A place's photos and their descriptions."""

from functools import partial

from apiflask import APIBlueprint
from flask import url_for
from flask.typing import ResponseReturnValue

from waywell.backoffice import place_media
from waywell.backoffice.access import allow_upload, get_moderator
from waywell.backoffice.description_form import DescriptionForm
from waywell.backoffice.forms import (
    build_photo_field,
    build_text_field,
    redirect_with_confirmation,
    render_form_page,
)
from waywell.media.place_photos import get_place_photo, list_place_photos, set_cover_photo
from waywell.media.service import MAX_PHOTO_BYTES
from waywell.places.lookup import get_place

blueprint = APIBlueprint(
    "photos", __name__, url_prefix="/places/<id:place_id>/photos", enable_openapi=False
)


class PhotoDescriptionForm(DescriptionForm):
    tab = "Photos"
    noun = "photo"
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
            return redirect_with_confirmation("Photo added.", ".list_photos", place_id=place_id)
    photos = list_place_photos([place_id])[place_id]
    return render_form_page("places/photos.html", form, place=place, photos=photos)


@blueprint.route("/<id:photo_id>", methods=["GET", "POST"])
def edit_photo(place_id: int, photo_id: int) -> ResponseReturnValue:
    form = PhotoDescriptionForm.from_request()
    describe = partial(place_media.describe_photo, place_id, photo_id, author=get_moderator())
    if form.save_edit(describe):
        return redirect_with_confirmation("Description saved.", ".list_photos", place_id=place_id)
    photo = get_place_photo(place_id, photo_id)
    removal_url = url_for(".remove_photo", place_id=place_id, photo_id=photo_id)
    picture_url = photo.media.url
    return form.render_page(place_id, photo.description, picture_url, removal_url)


@blueprint.post("/<id:photo_id>/cover")
def make_cover(place_id: int, photo_id: int) -> ResponseReturnValue:
    set_cover_photo(get_place_photo(place_id, photo_id))
    return redirect_with_confirmation("Cover photo changed.", ".list_photos", place_id=place_id)


@blueprint.post("/<id:photo_id>/remove")
def remove_photo(place_id: int, photo_id: int) -> ResponseReturnValue:
    place_media.remove_photo(place_id, photo_id, get_moderator())
    return redirect_with_confirmation("Photo removed.", ".list_photos", place_id=place_id)
