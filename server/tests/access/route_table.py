"""Who may call each route. A route that is missing here fails `test_every_route_is_listed`."""

from typing import NamedTuple


class Statuses(NamedTuple):
    visitor: int
    owner: int
    other_member: int
    moderator: int


PUBLIC = Statuses(200, 200, 200, 200)
MEMBERS_200 = Statuses(401, 200, 200, 200)
MEMBERS_201 = Statuses(401, 201, 201, 201)
MEMBERS_204 = Statuses(401, 204, 204, 204)
MODERATORS_200 = Statuses(401, 403, 403, 200)
MODERATORS_204 = Statuses(401, 403, 403, 204)

# The owner wrote the review, proposed the event and suggested the correction. The event is
# pending and the review is reported, so that moderators can decide on them.
ROUTE_STATUSES = {
    "GET /": Statuses(302, 302, 302, 302),
    "GET /health": PUBLIC,
    "GET /openapi.json": PUBLIC,
    "GET /static/<path:filename>": PUBLIC,
    "POST /auth/request-code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/sign-out": MEMBERS_204,
    "GET /profile": MEMBERS_200,
    "PUT /profile": MEMBERS_200,
    "DELETE /account": MEMBERS_204,
    "GET /cities": PUBLIC,
    "GET /criteria": PUBLIC,
    "GET /places": PUBLIC,
    "GET /places/<id:place_id>": PUBLIC,
    "GET /articles": PUBLIC,
    "GET /articles/<id:article_id>": PUBLIC,
    "GET /events": PUBLIC,
    "POST /events": MEMBERS_201,
    "GET /events/mine": MEMBERS_200,
    "GET /events/<id:event_id>": Statuses(404, 200, 404, 200),
    "PUT /events/<id:event_id>": Statuses(401, 200, 404, 404),
    "GET /reviews": PUBLIC,
    "POST /reviews": Statuses(401, 409, 201, 201),
    "GET /reviews/mine": MEMBERS_200,
    "PUT /reviews/<id:review_id>": Statuses(401, 200, 403, 403),
    "DELETE /reviews/<id:review_id>": Statuses(401, 204, 403, 403),
    "POST /reviews/<id:review_id>/report": MEMBERS_204,
    "GET /saved-items": MEMBERS_200,
    "POST /saved-items": MEMBERS_200,
    "DELETE /saved-items": MEMBERS_204,
    "POST /corrections/closures": MEMBERS_201,
    "POST /corrections/places": MEMBERS_201,
    "POST /corrections/values": MEMBERS_201,
    "GET /corrections/mine": MEMBERS_200,
    "POST /media": MEMBERS_201,
    "GET /media/<file_name>": PUBLIC,
    "GET /moderation/counts": MODERATORS_200,
    "GET /moderation/corrections": MODERATORS_200,
    "POST /moderation/corrections/<id:correction_id>/approve": MODERATORS_200,
    "POST /moderation/corrections/<id:correction_id>/reject": MODERATORS_200,
    "GET /moderation/events": MODERATORS_200,
    "POST /moderation/events/<id:event_id>/approve": MODERATORS_200,
    "POST /moderation/events/<id:event_id>/reject": MODERATORS_200,
    "GET /moderation/reviews": MODERATORS_200,
    "POST /moderation/reviews/<id:review_id>/approve": MODERATORS_204,
    "POST /moderation/reviews/<id:review_id>/reject": MODERATORS_204,
    "GET /web": PUBLIC,
    "GET /web/places/<id:place_id>": PUBLIC,
    "GET /web/events": PUBLIC,
    # Public pages ignore tokens, so nobody sees a pending event there.
    "GET /web/events/<id:event_id>": Statuses(404, 404, 404, 404),
    "GET /web/events/<id:event_id>.ics": Statuses(404, 404, 404, 404),
    "GET /web/news": PUBLIC,
    "GET /web/articles/<id:article_id>": PUBLIC,
}

# These take the back office's session cookie in place of a bearer token.
BACKOFFICE_SIGN_IN_ROUTES = {
    "GET /backoffice/sign-in",
    "POST /backoffice/sign-in",
    "GET /backoffice/sign-in/code",
    "POST /backoffice/sign-in/code",
}
BACKOFFICE_MODERATOR_ROUTES = {
    "GET /backoffice/",
    "GET /backoffice/<path:path>",
    "POST /backoffice/<path:path>",
    "GET /backoffice/articles",
    "GET /backoffice/articles/<id:article_id>",
    "POST /backoffice/articles/<id:article_id>",
    "GET /backoffice/articles/new",
    "POST /backoffice/articles/new",
    "GET /backoffice/certifications",
    "GET /backoffice/certifications/differences",
    "POST /backoffice/certifications/differences/<id:difference_id>/dismiss",
    "GET /backoffice/events",
    "GET /backoffice/events/<id:event_id>",
    "POST /backoffice/events/<id:event_id>",
    "GET /backoffice/places",
    "GET /backoffice/places/<id:place_id>",
    "POST /backoffice/places/<id:place_id>",
    "GET /backoffice/places/<id:place_id>/certification",
    "POST /backoffice/places/<id:place_id>/certification",
    "GET /backoffice/places/<id:place_id>/history",
    "GET /backoffice/places/<id:place_id>/needs",
    "POST /backoffice/places/<id:place_id>/needs",
    "GET /backoffice/places/<id:place_id>/photos",
    "POST /backoffice/places/<id:place_id>/photos",
    "GET /backoffice/places/<id:place_id>/photos/<id:photo_id>",
    "POST /backoffice/places/<id:place_id>/photos/<id:photo_id>",
    "POST /backoffice/places/<id:place_id>/photos/<id:photo_id>/cover",
    "POST /backoffice/places/<id:place_id>/photos/<id:photo_id>/remove",
    "GET /backoffice/places/<id:place_id>/tour",
    "POST /backoffice/places/<id:place_id>/tour",
    "GET /backoffice/places/<id:place_id>/tour/<id:tour_id>",
    "POST /backoffice/places/<id:place_id>/tour/<id:tour_id>",
    "POST /backoffice/places/<id:place_id>/tour/<id:tour_id>/remove",
    "GET /backoffice/places/new",
    "POST /backoffice/places/new",
    "POST /backoffice/sign-out",
    "GET /backoffice/spreadsheets",
    "POST /backoffice/spreadsheets",
    "GET /backoffice/spreadsheets/<id:upload_id>",
    "POST /backoffice/spreadsheets/<id:upload_id>",
    "GET /backoffice/spreadsheets/export.csv",
    "GET /backoffice/spreadsheets/template.csv",
    "GET /backoffice/spreadsheets/template.xlsx",
}
