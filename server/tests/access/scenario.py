"""One member's rows, and a valid request for any route."""

import re
from datetime import timedelta

from tests.accounts.factories import create_moderator, create_user
from tests.articles.factories import create_article
from tests.events.factories import create_event
from tests.media.factories import build_image_file
from tests.places.factories import create_place
from tests.reviews.factories import create_review
from waywell.accounts.sign_in import store_code
from waywell.corrections.models import Correction, CorrectionKind
from waywell.database import db, get_current_time
from waywell.events.models import EventStatus
from waywell.media.service import store_photo
from waywell.reviews.models import ReviewStatus

POSITION = {"lat": 51.4545, "lon": -2.5879}
CODE = "123456"


class Scenario:
    def __init__(self):
        owner = create_user()
        self.users = {
            "visitor": None,
            "owner": owner,
            "other_member": create_user(),
            "moderator": create_moderator(),
        }
        self.email = owner.email
        store_code(owner.email, CODE)
        place_id = create_place().id
        correction = Correction(kind=CorrectionKind.CLOSURE, place_id=place_id, author_id=owner.id)
        db.session.add(correction)
        review = create_review(user_id=owner.id, place_id=place_id, status=ReviewStatus.REPORTED)
        photo = store_photo(build_image_file(size=(8, 8)), owner.id)
        self.parameters = {
            "place_id": place_id,
            "review_id": review.id,
            "correction_id": correction.id,
            "event_id": create_event(proposer_id=owner.id, status=EventStatus.PENDING).id,
            "article_id": create_article().id,
            "file_name": photo.url.rpartition("/")[2],
            "filename": "favicon.svg",
        }

    def build_path(self, rule):
        """A parameter without a row gets the value 1."""
        return re.sub(r"<(?:\w+:)?(\w+)>", lambda name: str(self.parameters.get(name[1], 1)), rule)

    def build_request(self, route):
        """Routes ignore fields that they do not know, so one query and one body suit them all."""
        method, rule = route.split()
        target = {"targetType": "place", "targetId": str(self.parameters["place_id"])}
        request = {"method": method, "path": self.build_path(rule)}
        if route == "POST /media":
            return request | {"data": {"file": (build_image_file(size=(8, 8)), "entrance.jpg")}}
        if method in ("GET", "DELETE"):
            return request | {"query_string": target | POSITION | {"q": "bristol"}}
        return request | {"json": target | self.build_body()}

    def build_body(self):
        start_at = (get_current_time() + timedelta(days=7)).isoformat()
        return {
            "email": self.email,
            "code": CODE,
            "rating": 4,
            "accessRating": 4,
            "text": "Level entrance and helpful staff.",
            "placeId": str(self.parameters["place_id"]),
            "title": "Relaxed concert",
            "description": "An hour of chamber music.",
            "accessibilityNotes": "Step-free entrance.",
            "category": "outing",
            "startAt": start_at,
            "endAt": start_at,
            "name": f"Hall {self.parameters['place_id']}",
            "position": POSITION,
            "criterionId": "captions",
            "value": "yes",
            "version": 1,
            "reason": "Duplicate",
        }
