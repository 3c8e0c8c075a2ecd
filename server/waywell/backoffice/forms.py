"""The base class and field types of the back office's forms."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from http import HTTPStatus
from typing import Any, Self

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from werkzeug.datastructures import CombinedMultiDict, FileStorage, MultiDict
from wtforms import (
    FileField,
    Form,
    IntegerField,
    SelectChoice,
    StringField,
    TextAreaField,
)
from wtforms.validators import DataRequired, Length, Optional, ValidationError
from wtforms.widgets import HiddenInput

from waywell.database import db
from waywell.errors import NotFoundError, ServiceError
from waywell.media.service import MAX_PHOTO_BYTES
from waywell.schemas import UNSTORABLE_CHARACTERS, UNSTORABLE_TEXT_MESSAGE


class BackOfficeForm(Form):
    """`access.guard_request` has checked the CSRF token before a view builds a form."""

    error_status = HTTPStatus.UNPROCESSABLE_ENTITY

    @classmethod
    def from_request(cls, **options: Any) -> Self:
        """Bind the submitted data on POST; otherwise show the initial values in `options`."""
        sources: list[MultiDict[str, Any]] = [request.form, request.files]
        return cls(CombinedMultiDict(sources) if request.method == "POST" else None, **options)

    def validate_submission(self) -> bool:
        return request.method == "POST" and self.validate()

    @contextmanager
    def collect_errors(self) -> Iterator[None]:
        """Roll back a service's refusal and show it on this form, which keeps its values."""
        try:
            yield
        except NotFoundError:
            raise
        except ServiceError as error:
            db.session.rollback()
            self.add_error(error)

    def add_error(self, error: ServiceError) -> None:
        self.error_status = error.status
        field_errors = {name: text for name, text in (error.fields or {}).items() if name in self}
        for name, message in field_errors.items():
            self[name].errors = [message]
        if not field_errors:
            self.form_errors.append(error.message)


def render_form_page(
    template_name: str, form: BackOfficeForm, **context: object
) -> tuple[str, HTTPStatus]:
    page = render_template(f"backoffice/{template_name}", form=form, **context)
    return page, form.error_status if form.errors else HTTPStatus.OK


def redirect_with_confirmation(
    confirmation: str, endpoint: str, **values: Any
) -> ResponseReturnValue:
    flash(confirmation)
    return redirect(url_for(endpoint, **values))


def collapse_whitespace(text: str | None) -> str | None:
    return " ".join((text or "").split()) or None


def normalize_line_breaks(text: str | None) -> str | None:
    return (text or "").replace("\r\n", "\n").strip() or None


def reject_unstorable_text(_form: object, field: StringField) -> None:
    if UNSTORABLE_CHARACTERS.search(field.data or ""):
        raise ValidationError(UNSTORABLE_TEXT_MESSAGE)


def build_text_field(
    label: str,
    max_length: int,
    *,
    required_message: str | None = None,
    description: str = "",
    is_multiline: bool = False,
) -> StringField:
    """A field whose data is `None` when blank. It is optional without `required_message`."""
    field_class = TextAreaField if is_multiline else StringField
    return field_class(
        label,
        [
            DataRequired(required_message) if required_message else Optional(),
            Length(max=max_length, message=f"Use at most {max_length:,} characters."),
            reject_unstorable_text,
        ],
        filters=[normalize_line_breaks if is_multiline else collapse_whitespace],
        description=description,
    )


def build_choices(labels: Mapping[Any, str]) -> list[SelectChoice]:
    return [SelectChoice(str(value), label) for value, label in labels.items()]


def require_file(_form: object, field: FileField) -> None:
    # A browser sends an empty file input as a part with no file name, which is falsy.
    if not isinstance(field.data, FileStorage) or not field.data:
        raise ValidationError("Choose a file.")


def build_file_field(
    label: str, *, accept: str, max_bytes: int, description: str, is_required: bool = True
) -> FileField:
    return FileField(
        label,
        [require_file if is_required else Optional()],
        description=description,
        render_kw={"accept": accept, "required": is_required, "data-max-bytes": max_bytes},
    )


def build_photo_field(label: str, *, is_required: bool = True) -> FileField:
    return build_file_field(
        label,
        accept="image/jpeg,image/png,image/webp,image/heic,.heic",
        max_bytes=MAX_PHOTO_BYTES,
        description="JPEG, PNG, WebP or HEIC, up to 25 MB. Its location data is removed.",
        is_required=is_required,
    )


class VersionedForm(BackOfficeForm):
    # A missing version matches no row, so the save is refused as stale.
    version = IntegerField("Version", widget=HiddenInput(), filters=[lambda version: version or 0])

    def set_version(self, version: int) -> None:
        """After a conflict has been shown, let the next save go through."""
        self.version.raw_data, self.version.data = None, version
