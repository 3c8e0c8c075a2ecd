"""Reads and submits the back office's forms as a browser does."""

import re
from dataclasses import dataclass, field
from html import unescape
from html.parser import HTMLParser
from io import BytesIO

from waywell.accounts.tokens import issue_token

ORIGIN = "https://waywell.test"


@dataclass
class Form:
    action: str
    values: dict = field(default_factory=dict)
    # Maps each submit button's label to the values that it adds.
    buttons: dict = field(default_factory=dict)


class FormParser(HTMLParser):
    def __init__(self, path):
        super().__init__()
        self.path, self.forms, self.text, self.attributes = path, [], "", {}

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        if tag == "form":
            self.forms.append(Form(attributes.get("action", self.path)))
        elif tag in ("button", "select", "textarea"):
            self.text, self.attributes = "", attributes
        elif tag == "option" and "selected" in attributes:
            self.forms[-1].values[self.attributes["name"]] = attributes["value"]
        elif tag == "input" and attributes.get("type") == "file":
            self.forms[-1].values[attributes["name"]] = (BytesIO(), "")
        elif tag == "input" and (
            attributes.get("type") not in ("checkbox", "radio") or "checked" in attributes
        ):
            self.forms[-1].values[attributes["name"]] = attributes.get("value", "")

    def handle_data(self, data):
        self.text += data

    def handle_endtag(self, tag):
        name = self.attributes.get("name")
        if tag == "textarea":
            self.forms[-1].values[name] = self.text.removeprefix("\r\n")
        elif tag == "button":
            self.forms[-1].buttons[self.text] = {name: self.attributes["value"]} if name else {}


class Page:
    def __init__(self, browser, response):
        self.browser, self.response = browser, response
        self.status, self.path, self.html = (
            response.status_code,
            response.request.path,
            response.text,
        )
        self.text = " ".join(unescape(re.sub(r"<[^>]+>", " ", self.html)).split())

    def get_form(self, button_label):
        parser = FormParser(self.path)
        parser.feed(self.html)
        return next(form for form in parser.forms if button_label in form.buttons)

    def submit(self, button_label, values=None):
        form = self.get_form(button_label)
        data = form.values | form.buttons[button_label] | (values or {})
        return self.browser.open(form.action, method="POST", data=data)


class Browser:
    def __init__(self, app, user=None):
        self.client, self.user = app.test_client(), user
        if user:
            with self.client.session_transaction("/backoffice/", base_url=ORIGIN) as session:
                session["token"] = issue_token(user)

    def open(self, path, **options):
        options.setdefault("follow_redirects", True)
        with self.client.open(path, base_url=ORIGIN, **options) as response:
            return Page(self, response)
