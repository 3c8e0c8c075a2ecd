"""The application factory."""

from http import HTTPStatus

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.routing import IntegerConverter, Map

from waywell.accounts.registration import register_accounts
from waywell.articles.registration import register_articles
from waywell.backoffice.registration import register_backoffice
from waywell.cities.registration import register_cities
from waywell.config import Settings, build_flask_config, load_settings
from waywell.corrections.registration import register_corrections
from waywell.database import db, init_database
from waywell.error_responses import register_error_handlers
from waywell.events.registration import register_events
from waywell.health.registration import register_health
from waywell.imports.registration import register_imports
from waywell.jobs.registration import register_jobs
from waywell.live.registration import register_live
from waywell.media.registration import register_media
from waywell.moderation.registration import register_moderation
from waywell.openapi import configure_openapi
from waywell.places.registration import register_places
from waywell.request_logging import configure_logging
from waywell.reviews.registration import register_reviews
from waywell.saved.registration import register_saved
from waywell.schemas import MAX_ID
from waywell.security_headers import add_security_headers
from waywell.templating import configure_templates
from waywell.website.registration import register_website


class IdConverter(IntegerConverter):
    """`<id:name>` in a route: an integer that fits a `bigint` column."""

    regex = r"[0-9]{1,19}"

    def __init__(self, url_map: Map) -> None:
        super().__init__(url_map, min=1, max=MAX_ID)


class Application(APIFlask):
    def dispatch_request(self) -> Response:
        """Run the view in one transaction, committed unless the response is an error."""
        response = self.make_response(super().dispatch_request())
        if response.status_code < HTTPStatus.BAD_REQUEST:
            db.session.commit()
        return response


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    app = Application("waywell", title="Waywell API", version="1", docs_path=None)
    app.config.update(build_flask_config(settings))
    app.url_map.converters["id"] = IdConverter

    configure_logging(app, settings.log_level)
    configure_openapi(app)
    init_database(app, settings)
    configure_templates(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    register_features(app)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def register_features(app: APIFlask) -> None:
    register_accounts(app)
    register_articles(app)
    register_backoffice(app)
    register_cities(app)
    register_corrections(app)
    register_events(app)
    register_health(app)
    register_imports(app)
    register_media(app)
    register_moderation(app)
    register_places(app)
    register_reviews(app)
    register_saved(app)
    register_website(app)
    register_jobs(app)
    register_live(app)
