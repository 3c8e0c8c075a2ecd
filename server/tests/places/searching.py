from tests.places.factories import BRISTOL, create_place

KM_PER_DEGREE = 111.195


def create_place_at(km_north, name, **columns):
    """A place `km_north` kilometres north of the origin that `search` uses."""
    return create_place(name=name, lat=BRISTOL["lat"] + km_north / KM_PER_DEGREE, **columns)


def search(client, **parameters):
    response = client.get("/places", query_string=BRISTOL | parameters)
    assert response.status_code == 200, response.json
    return response.json


def search_names(client, **parameters):
    return [item["name"] for item in search(client, **parameters)["items"]]


def search_all_pages(client, **parameters):
    pages = [search(client, **parameters)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search(client, cursor=cursor, **parameters))
    return pages
