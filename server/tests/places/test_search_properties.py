"""Compares every page of a search with a brute-force reference."""

import math
from datetime import date
from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import insert

from tests.places.factories import create_place
from tests.places.searching import search_all_pages, search_names
from waywell.database import db
from waywell.places.criteria import build_criteria_mask
from waywell.places.models import Place

CENTERS = {
    "city": (51.45, -2.59),
    "antimeridian": (-16.8, 180.0),
    "north pole": (89.9, 30.0),
    "south pole": (-90.0, 0.0),
    "equator and prime meridian": (0.0, 0.0),
}
CRITERION_IDS = ["wheelchair_access", "induction_loop", "no_flashing_lights"]
WORDS = ["cafe", "bar", "museum"]
EARTH_RADIUS_KM = 6371.0088


def compute_destination(origin, bearing, distance_km):
    """Follow the great circle from `origin`. Vectors, unlike angles, stay exact at the poles."""
    lat, lon = map(math.radians, origin)
    up = (math.cos(lat) * math.cos(lon), math.cos(lat) * math.sin(lon), math.sin(lat))
    north = (-math.sin(lat) * math.cos(lon), -math.sin(lat) * math.sin(lon), math.cos(lat))
    east = (-math.sin(lon), math.cos(lon), 0)
    angle = distance_km / EARTH_RADIUS_KM
    x, y, z = (
        u * math.cos(angle) + (n * math.cos(bearing) + e * math.sin(bearing)) * math.sin(angle)
        for u, n, e in zip(up, north, east, strict=True)
    )
    return math.degrees(math.atan2(z, math.hypot(x, y))), math.degrees(math.atan2(y, x))


def compute_haversine_km(origin, destination):
    lat_1, lon_1, lat_2, lon_2 = map(math.radians, (*origin, *destination))
    lat_term, lon_term = math.sin((lat_2 - lat_1) / 2) ** 2, math.sin((lon_2 - lon_1) / 2) ** 2
    haversine = lat_term + math.cos(lat_1) * math.cos(lat_2) * lon_term
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def create_scattered_places(center):
    """Returns 150 places, from metres to 70 km from `center`. Some share a position."""
    random = Random(1)
    positions = [
        compute_destination(center, random.uniform(0, math.tau), 70 * random.random() ** 4 + 0.01)
        for _ in range(120)
    ]
    places = []
    for index, (lat, lon) in enumerate(positions + positions[:30]):
        certified = random.random() < 0.1
        name = " ".join(random.sample(WORDS, 2))
        met_criteria = {criterion_id for criterion_id in CRITERION_IDS if random.random() < 0.5}
        places.append(
            {
                "id": index + 1,
                "name": name,
                "search_text": name,
                "category": random.choice(["shop", "outing"]),
                "lat": lat,
                "lon": lon,
                "time_zone": "UTC",
                "certified": certified,
                "certified_at": date(2026, 1, 1) if certified else None,
                "met_criteria": met_criteria,
                "yes_mask": build_criteria_mask(met_criteria),
            }
        )
    db.session.execute(insert(Place), places)
    return places


def list_expected_ids(places, origin, criteria, query):
    sort_keys = []
    for place in places:
        distance_km = compute_haversine_km(origin, (place["lat"], place["lon"]))
        score = len(criteria & place["met_criteria"])
        if (
            distance_km <= query["radius"]
            and all(word in place["name"] for word in query["q"].split())
            and query["category"] in (None, place["category"])
            and (place["certified"] or not query["certifiedOnly"])
            and (score == len(criteria) or not query["matchAll"])
        ):
            sort_keys.append((not place["certified"], -score, distance_km, place["id"]))
    return [str(sort_key[-1]) for sort_key in sorted(sort_keys)]


@pytest.mark.parametrize("center", CENTERS.values(), ids=CENTERS)
def test_pages_equal_the_brute_force_reference(client, center):
    places = create_scattered_places(center)
    rarely_true = st.sampled_from([False, False, False, True])

    @settings(max_examples=30)
    @given(
        bearing=st.floats(0, math.tau),
        offset_km=st.sampled_from([0, 0.3, 3, 30]),
        criteria=st.sets(st.sampled_from(CRITERION_IDS)),
        query=st.fixed_dictionaries(
            {
                "radius": st.sampled_from([50, 20, 5, 1]),
                "q": st.sampled_from(["", "", "cafe", "ba", "muse bar"]),
                "category": st.sampled_from([None, None, "shop"]),
                "certifiedOnly": rarely_true,
                "matchAll": rarely_true,
                "limit": st.integers(7, 40),
            }
        ),
    )
    def check_query(bearing, offset_km, criteria, query):
        lat, lon = compute_destination(center, bearing, offset_km)

        pages = search_all_pages(client, lat=lat, lon=lon, criteria=",".join(criteria), **query)

        ids = [item["id"] for page in pages for item in page["items"]]
        assert ids == list_expected_ids(places, (lat, lon), criteria, query)

    check_query()


@pytest.mark.parametrize(("place_angle", "origin_angle"), [(0, 1e-200), (1e-200, 0), (5e-324, 0)])
def test_tiny_coordinate_does_not_underflow(client, place_angle, origin_angle):
    create_place(name="Buoy", lat=place_angle, lon=place_angle)

    assert search_names(client, lat=origin_angle, lon=origin_angle) == ["Buoy"]
