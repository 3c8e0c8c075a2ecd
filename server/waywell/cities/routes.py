from apiflask import APIBlueprint

from waywell.cities.schemas import CityList, CityQuery, CitySummary
from waywell.cities.service import search_cities

blueprint = APIBlueprint("cities", __name__)


@blueprint.get("/cities")
@blueprint.input(CityQuery, location="query", arg_name="query")
@blueprint.output(CityList)
@blueprint.doc(operation_id="searchCities")
def list_cities(query: CityQuery) -> CityList:
    cities = search_cities(query.q, query.limit, exact=query.exact)
    return CityList(items=[CitySummary.model_validate(city) for city in cities], next_cursor=None)
