"""A place's 360° tour: upload, processing state and description."""

from functools import partial

from apiflask import APIBlueprint
from flask import url_for
from flask.typing import ResponseReturnValue

from waywell.backoffice import place_media
from waywell.backoffice.access import allow_upload, get_moderator
from waywell.backoffice.description_form import DescriptionForm
from waywell.backoffice.forms import (
    build_file_field,
    build_text_field,
    redirect_with_confirmation,
    render_form_page,
)
from waywell.media.service import MAX_VIDEO_BYTES
from waywell.places.lookup import get_place
from waywell.tours.models import TourStatus
from waywell.tours.service import get_tour, list_tours

blueprint = APIBlueprint(
    "tours", __name__, url_prefix="/places/<id:place_id>/tour", enable_openapi=False
)


class TourDescriptionForm(DescriptionForm):
    tab = "360° tour"
    noun = "tour"
    description = build_text_field(
        "Description",
        5000,
        required_message="Describe the tour for people who cannot watch it.",
        description="People read this in place of the video. Go round the space in order: "
        "the way in, the floor, the counter, the seats, the toilets.",
        is_multiline=True,
    )


class TourUploadForm(TourDescriptionForm):
    file = build_file_field(
        "360° video",
        accept="video/mp4,video/quicktime",
        max_bytes=MAX_VIDEO_BYTES,
        description="An equirectangular MP4 or MOV, twice as wide as it is tall. "
        "Up to 2 GB and 10 minutes.",
    )


@blueprint.route("", methods=["GET", "POST"])
@allow_upload(MAX_VIDEO_BYTES)
def show_tours(place_id: int) -> ResponseReturnValue:
    place = get_place(place_id)
    tours = list_tours(place_id)
    # A failed upload's description is offered again, so that it need not be retyped.
    failed_tour = next((tour for tour in tours if tour.status == TourStatus.FAILED), None)
    form = TourUploadForm.from_request(obj=failed_tour)
    if form.validate_submission():
        with form.collect_errors():
            place_media.add_tour(
                place_id, form.file.data.stream, str(form.description.data), get_moderator()
            )
            return redirect_with_confirmation("Video uploaded.", ".show_tours", place_id=place_id)
    return render_form_page("places/tours.html", form, place=place, tours=tours)


@blueprint.route("/<id:tour_id>", methods=["GET", "POST"])
def edit_tour(place_id: int, tour_id: int) -> ResponseReturnValue:
    form = TourDescriptionForm.from_request()
    describe = partial(place_media.describe_tour, place_id, tour_id, author=get_moderator())
    if form.save_edit(describe):
        return redirect_with_confirmation("Description saved.", ".show_tours", place_id=place_id)
    tour = get_tour(place_id, tour_id)
    removal_url = url_for(".remove_tour", place_id=place_id, tour_id=tour_id)
    picture_url = tour.video.thumbnail_url if tour.video else None
    return form.render_page(place_id, tour.description, picture_url, removal_url)


@blueprint.post("/<id:tour_id>/remove")
def remove_tour(place_id: int, tour_id: int) -> ResponseReturnValue:
    place_media.remove_tour(place_id, tour_id, get_moderator())
    return redirect_with_confirmation("Tour removed.", ".show_tours", place_id=place_id)
