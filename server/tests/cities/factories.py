from itertools import count

from waywell.cities.models import City, CityName
from waywell.database import db
from waywell.text import normalize_text

city_ids = count(1)


def create_city(**columns):
    defaults = {
        "id": next(city_ids),
        "name": "Bristol",
        "country": "United Kingdom",
        "lat": 51.4545,
        "lon": -2.5879,
        "time_zone": "Europe/London",
        "population": 479_000,
    }
    city = City(**defaults | columns)
    name = CityName(name=normalize_text(city.name), city_id=city.id, weight=city.population)
    db.session.add_all([city, name])
    db.session.flush()
    return city
