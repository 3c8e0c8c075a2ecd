import re

import pytest

from tests.cities.factories import create_city
from tests.places.factories import create_place

PARIS = {"lat": 48.85341, "lon": 2.3488}


@pytest.fixture
def paris(app):
    return create_city(name="Paris", country="France", population=2_000_000, **PARIS)


def list_place_ids(response):
    return re.findall(r'href="/web/places/(\d+)"', response.text)


def test_root_redirects_to_the_search_page(client):
    assert client.get("/").location == "/web"


def test_results_have_the_order_of_the_api(client, paris):
    for index in range(12):
        create_place(
            lat=paris.lat + index / 1000,
            lon=paris.lon,
            certified=index % 5 == 4,
            criteria={"wheelchair_access": "yes"} if index % 2 else {"induction_loop": "no"},
        )
    api_page = client.get(
        "/places", query_string={**PARIS, "criteria": "wheelchair_access,induction_loop"}
    )
    web_page = client.get("/web?city=paris&criteria=wheelchair_access&criteria=induction_loop")
    assert len(list_place_ids(web_page)) == 12
    assert list_place_ids(web_page) == [item["id"] for item in api_page.json["items"]]


def test_card_names_unmet_and_unknown_needs(client, paris):
    create_place(**PARIS, criteria={"wheelchair_access": "no"})
    text = client.get("/web?city=paris&criteria=wheelchair_access&criteria=induction_loop").text
    assert "0/2 needs met" in text
    assert "No: wheelchair access" in text
    assert "Unknown: induction loop" in text


def test_card_names_a_known_barrier_without_chosen_needs(client, paris):
    create_place(**PARIS, criteria={"wheelchair_access": "no", "captions": "yes"})
    assert "No: wheelchair access" in client.get("/web?city=paris").text


def test_empty_form_controls_count_as_absent(client, paris):
    create_place(**PARIS)
    assert len(list_place_ids(client.get("/web?q=&city=Paris&category=&radius=5"))) == 1


def test_position_is_used_without_a_city(client):
    create_place(**PARIS)
    assert len(list_place_ids(client.get("/web", query_string={**PARIS, "city": ""}))) == 1


def test_city_id_chooses_a_namesake(client, paris):
    texas = create_city(name="Paris", country="United States", population=25_000, lat=33, lon=-95)
    place = create_place(lat=33, lon=-95)
    assert list_place_ids(client.get(f"/web?city=Paris&cityId={texas.id}")) == [str(place.id)]


def test_unknown_city_is_named_as_the_cause(client):
    assert "We do not know that town" in client.get("/web?city=Nowhere").text


def test_next_page_link_keeps_the_filters(client, paris):
    for _ in range(2):
        create_place(**PARIS, certified=True)
    create_place(**PARIS)
    first_page = client.get("/web?city=Paris&certifiedOnly=true&limit=1")
    next_url = re.search(r'href="([^"]+)" rel="next"', first_page.text)[1].replace("&amp;", "&")
    second_page = client.get(next_url)
    assert len(list_place_ids(second_page)) == 1
    assert 'rel="next"' not in second_page.text


def test_empty_result_offers_the_next_radius(client, paris):
    text = client.get("/web?city=Paris&radius=5").text
    assert "No place matches your criteria" in text
    assert 'href="/web?city=Paris&amp;radius=20"' in text


@pytest.mark.parametrize(
    "query_string", ["q=%00", "city=%00", "lat=nan&lon=0", "criteria=x", "lat=0&lon=0&cursor=x"]
)
def test_invalid_parameter_gives_an_error_page(client, query_string):
    response = client.get(f"/web?{query_string}")
    assert (response.status_code, response.mimetype) == (422, "text/html")
