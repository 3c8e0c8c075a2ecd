"""The article editor's form."""

from datetime import datetime
from zoneinfo import available_timezones

from wtforms import BooleanField, DateTimeLocalField, IntegerField, SelectChoice, SelectField
from wtforms.validators import NumberRange, Optional
from wtforms.widgets import HiddenInput

from waywell.articles.editing import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, ArticleContent
from waywell.backoffice.forms import VersionedForm, build_photo_field, build_text_field
from waywell.database import get_current_time
from waywell.errors import InvalidInputError
from waywell.events.local_time import NonexistentTimeError, convert_to_utc
from waywell.media.models import Media
from waywell.schemas import MAX_ID

TIME_ZONES = ["UTC", *sorted(name for name in available_timezones() if "/" in name)]
MAX_SCHEDULE_YEARS = 5


class ArticleForm(VersionedForm):
    title = build_text_field("Title", MAX_TITLE_LENGTH, required_message="Enter a title.")
    body = build_text_field(
        "Text",
        MAX_BODY_LENGTH,
        required_message="Write the article.",
        description="Markdown: ## Heading, **bold**, - list item, [link](https://example.org).",
        is_multiline=True,
    )
    file = build_photo_field("Picture", is_required=False)
    # The saved picture, or one that was uploaded for a preview.
    image_id = IntegerField("Picture", [Optional(), NumberRange(1, MAX_ID)], widget=HiddenInput())
    is_image_removed = BooleanField("Remove this picture")
    image_description = build_text_field(
        "Picture description", 300, description="Needed with a picture. Screen readers say it."
    )
    scheduled_time = DateTimeLocalField("Date and time", [Optional()])
    time_zone = SelectField(
        "Time zone",
        choices=[SelectChoice(name, name.replace("_", " ")) for name in TIME_ZONES],
        default="UTC",
    )

    def get_content(self, image: Media | None) -> ArticleContent:
        return ArticleContent(
            title=str(self.title.data),
            body=str(self.body.data),
            image_id=image.id if image else None,
            image_description=self.image_description.data if image else None,
        )

    def get_scheduled_instant(self) -> datetime:
        now = get_current_time()
        wall_time = self.scheduled_time.data
        message = f"Choose a date and time within the next {MAX_SCHEDULE_YEARS} years."
        if wall_time and abs(wall_time.year - now.year) <= MAX_SCHEDULE_YEARS:
            try:
                instant = convert_to_utc(wall_time, self.time_zone.data)
            except NonexistentTimeError:
                message = "The clocks go forward at that time. Choose another."
            else:
                if instant > now:
                    return instant
        raise InvalidInputError.for_field("scheduled_time", message)
