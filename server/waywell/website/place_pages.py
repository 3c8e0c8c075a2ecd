"""Search and the place page."""

from flask import render_template, request

from waywell.articles.service import list_articles
from waywell.cities.service import search_cities
from waywell.pagination import PageQuery
from waywell.places.detail import get_place_detail
from waywell.places.schemas import RADII_KM, PlaceQuery
from waywell.places.search import search_places
from waywell.reviews.service import list_reviews
from waywell.targets import Target, TargetType
from waywell.website.origin import resolve_origin
from waywell.website.parameters import parse_query

LATEST_ARTICLE_COUNT = 3


def show_search() -> str:
    if not request.args:
        articles = list_articles(PageQuery(limit=LATEST_ARTICLE_COUNT)).items
        return render_template("website/home.html", articles=articles)

    origin = resolve_origin()
    # Without an origin, the query only refills the form.
    query = parse_query(
        PlaceQuery,
        lat=origin.lat if origin else 0,
        lon=origin.lon if origin else 0,
        criteria=",".join(request.args.getlist("criteria")),
    )
    return render_template(
        "website/search.html",
        origin=origin,
        query=query,
        page=search_places(query) if origin else None,
        named_cities=search_cities(query.q, 1, exact=True),
        radii_km=RADII_KM,
    )


def show_place(place_id: int) -> str:
    return render_template(
        "website/place.html",
        place=get_place_detail(place_id),
        reviews=list_reviews(Target(TargetType.PLACE, place_id), parse_query(PageQuery)),
    )
