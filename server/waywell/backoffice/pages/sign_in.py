"""Sign-in by e-mail code, and sign-out."""

from apiflask import APIBlueprint
from flask import flash, redirect, request, session, url_for
from flask.typing import ResponseReturnValue

from waywell.accounts.sign_in import request_code, verify_code
from waywell.backoffice.access import end_session, start_session
from waywell.backoffice.forms import (
    BackOfficeForm,
    build_text_field,
    redirect_with_confirmation,
    render_form_page,
)

blueprint = APIBlueprint("sign_in", __name__, enable_openapi=False)


class EmailForm(BackOfficeForm):
    email = build_text_field("E-mail address", 254, required_message="Enter your e-mail address.")


class CodeForm(BackOfficeForm):
    code = build_text_field(
        "Code",
        20,
        required_message="Enter the code from the e-mail.",
        description="It works once, for 10 minutes.",
    )


@blueprint.route("/sign-in", methods=["GET", "POST"])
def enter_email() -> ResponseReturnValue:
    form = EmailForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            request_code(str(form.email.data), request.remote_addr)
            if session.get("email") == form.email.data:
                flash("We sent a new code.")
            session["email"] = form.email.data
            return redirect(url_for(".enter_code"))
    return render_form_page("sign_in/email.html", form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def enter_code() -> ResponseReturnValue:
    if "email" not in session:
        return redirect(url_for(".enter_email"))
    form = CodeForm.from_request()
    if form.validate_submission():
        with form.collect_errors():
            next_path = start_session(verify_code(session["email"], str(form.code.data)))
            session.pop("email", None)
            return redirect(next_path)
    return render_form_page("sign_in/code.html", form, email=session["email"])


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_session()
    return redirect_with_confirmation("You are signed out.", ".enter_email")
