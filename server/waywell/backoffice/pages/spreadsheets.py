"""Upload a spreadsheet, preview and import it, and download the template or an export."""

from collections.abc import Iterable

from apiflask import APIBlueprint
from flask import Response, redirect, request, stream_with_context, url_for
from flask.typing import ResponseReturnValue
from wtforms import BooleanField, SelectField

from waywell.backoffice import spreadsheet_uploads as uploads
from waywell.backoffice.access import allow_upload, get_moderator
from waywell.backoffice.forms import (
    BackOfficeForm,
    build_choices,
    build_file_field,
    build_text_field,
    redirect_with_confirmation,
    render_form_page,
)
from waywell.backoffice.paging import get_search_text, select_page
from waywell.imports.encodings import AUTOMATIC_ENCODING, ENCODING_LABELS
from waywell.imports.export import build_template_xlsx, generate_export_csv, generate_template_csv
from waywell.imports.service import MAX_DATASET_NAME_LENGTH, list_datasets
from waywell.imports.summary import MAX_REPORTED_PROBLEMS

XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

blueprint = APIBlueprint("spreadsheets", __name__, url_prefix="/spreadsheets", enable_openapi=False)


class UploadForm(BackOfficeForm):
    file = build_file_field(
        "Spreadsheet",
        accept=",".join(uploads.SPREADSHEET_SUFFIXES),
        max_bytes=uploads.MAX_SPREADSHEET_BYTES,
        description="A .csv or .xlsx file, up to 50 MB.",
    )
    dataset_name = build_text_field(
        "Dataset name",
        MAX_DATASET_NAME_LENGTH,
        required_message="Name the list that this file holds.",
        description="Place pages credit this name, such as “Bristol City Council survey”. "
        "Use it again to replace that list with a newer file.",
    )
    encoding = SelectField(
        "Text encoding",
        choices=build_choices(ENCODING_LABELS),
        default=AUTOMATIC_ENCODING,
        description="Change this only if a .csv file is refused for its encoding, or its preview "
        "shows wrong accents.",
    )


class ConfirmationForm(BackOfficeForm):
    is_forced = BooleanField("Yes, remove these places")


@blueprint.route("", methods=["GET", "POST"])
@allow_upload(uploads.MAX_SPREADSHEET_BYTES)
def list_uploads() -> ResponseReturnValue:
    form = UploadForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            file = form.file.data
            upload = uploads.create_upload(
                file.stream,
                file.filename,
                str(form.dataset_name.data),
                form.encoding.data,
                get_moderator(),
            )
            return redirect(url_for(".show_upload", upload_id=upload.id))
    return render_form_page(
        "spreadsheets/list.html",
        form,
        page=select_page(uploads.select_uploads()),
        datasets=list_datasets(),
    )


@blueprint.route("/<id:upload_id>", methods=["GET", "POST"])
def show_upload(upload_id: int) -> ResponseReturnValue:
    form = ConfirmationForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            if request.form.get("action") == "import":
                uploads.confirm_upload(upload_id, is_forced=form.is_forced.data)
                return redirect(url_for(".show_upload", upload_id=upload_id))
            uploads.discard_upload(upload_id)
            return redirect_with_confirmation(
                "Upload discarded. Nothing was changed.", ".list_uploads"
            )
    upload = uploads.get_upload(upload_id)
    return render_form_page(
        "spreadsheets/upload.html",
        form,
        upload=upload,
        summary=uploads.read_summary(upload),
        encoding_labels=ENCODING_LABELS,
        max_problem_count=MAX_REPORTED_PROBLEMS,
    )


@blueprint.get("/template.csv")
def download_csv_template() -> ResponseReturnValue:
    return build_download(generate_template_csv(), "waywell-template.csv", "text/csv")


@blueprint.get("/template.xlsx")
def download_xlsx_template() -> ResponseReturnValue:
    return build_download([build_template_xlsx()], "waywell-template.xlsx", XLSX_TYPE)


@blueprint.get("/export.csv")
def download_export() -> ResponseReturnValue:
    chunks = stream_with_context(generate_export_csv(city=get_search_text() or None))
    return build_download(chunks, "waywell-places.csv", "text/csv")


def build_download(chunks: Iterable[bytes], file_name: str, mimetype: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(chunks, mimetype=mimetype, headers=headers)
