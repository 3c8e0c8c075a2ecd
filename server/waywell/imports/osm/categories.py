"""Maps OpenStreetMap feature tags to a category and a plain subcategory label."""

from collections.abc import Mapping

from waywell.imports.records import PlaceKind
from waywell.places.models import Category

Tags = Mapping[str, str]

# In order of precedence, so a hotel with a restaurant is lodging. `*` is any value.
CATEGORY_TAGS = (
    (Category.LODGING, "tourism", "hotel motel hostel guest_house apartment chalet"),
    (Category.LODGING, "tourism", "camp_site caravan_site alpine_hut"),
    (Category.LODGING, "leisure", "resort"),
    (Category.FOOD_DRINK, "amenity", "restaurant cafe bar pub fast_food food_court"),
    (Category.FOOD_DRINK, "amenity", "ice_cream biergarten"),
    (Category.TRANSPORT, "railway", "station halt tram_stop"),
    (Category.TRANSPORT, "highway", "bus_stop"),
    (Category.TRANSPORT, "aeroway", "terminal"),
    (Category.TRANSPORT, "amenity", "bus_station ferry_terminal taxi parking car_rental"),
    (Category.TRANSPORT, "amenity", "fuel charging_station"),
    (Category.TRANSPORT, "public_transport", "station platform"),
    (Category.OUTING, "tourism", "museum gallery zoo aquarium theme_park"),
    (Category.OUTING, "amenity", "cinema theatre arts_centre library nightclub casino"),
    (Category.OUTING, "amenity", "planetarium events_venue community_centre place_of_worship"),
    (Category.OUTING, "leisure", "park garden playground nature_reserve sports_centre"),
    (Category.OUTING, "leisure", "fitness_centre stadium water_park ice_rink bowling_alley"),
    (Category.OUTING, "historic", "castle"),
    (Category.OUTING, "tourism", "attraction viewpoint"),
    (Category.SERVICE, "amenity", "pharmacy doctors dentist clinic hospital veterinary bank"),
    (Category.SERVICE, "amenity", "post_office townhall police courthouse social_facility toilets"),
    (Category.SERVICE, "healthcare", "*"),
    (Category.SERVICE, "office", "government"),
    (Category.SERVICE, "information", "office"),
    (Category.SERVICE, "shop", "hairdresser beauty laundry dry_cleaning car_repair"),
    (Category.SERVICE, "shop", "travel_agency funeral_directors"),
    (Category.SHOP, "shop", "*"),
    (Category.SHOP, "amenity", "marketplace"),
)
CATEGORY_RULES = [(category, key, set(values.split())) for category, key, values in CATEGORY_TAGS]

# Tags whose value is not already a plain label.
SUBCATEGORY_LABELS = {
    "aeroway=terminal": "Airport terminal",
    "amenity=biergarten": "Beer garden",
    "amenity=cafe": "Café",
    "amenity=car_rental": "Car hire",
    "amenity=doctors": "Doctor",
    "amenity=fuel": "Petrol station",
    "amenity=ice_cream": "Ice cream shop",
    "amenity=marketplace": "Market",
    "amenity=parking": "Car park",
    "amenity=police": "Police station",
    "amenity=social_facility": "Social care",
    "amenity=taxi": "Taxi rank",
    "amenity=toilets": "Public toilets",
    "amenity=townhall": "Town hall",
    "amenity=veterinary": "Vet",
    "healthcare=alternative": "Alternative medicine",
    "healthcare=centre": "Health centre",
    "healthcare=yes": "Health care",
    "information=office": "Tourist information",
    "leisure=fitness_centre": "Gym",
    "office=government": "Government office",
    "public_transport=platform": "Stop or platform",
    "railway=halt": "Station",
    "shop=alcohol": "Off-licence",
    "shop=beauty": "Beauty salon",
    "shop=beverages": "Drinks shop",
    "shop=books": "Bookshop",
    "shop=car": "Car dealer",
    "shop=convenience": "Convenience store",
    "shop=doityourself": "DIY shop",
    "shop=dry_cleaning": "Dry cleaner",
    "shop=jewelry": "Jeweller",
    "shop=mall": "Shopping centre",
    "shop=shoes": "Shoe shop",
    "shop=tattoo": "Tattoo studio",
    "shop=ticket": "Ticket office",
    "shop=tobacco": "Tobacconist",
    "shop=toys": "Toy shop",
    "shop=yes": "Shop",
    "tourism=apartment": "Holiday flat",
    "tourism=camp_site": "Campsite",
}
# `shop` values that name the shop itself. The others name its goods and take the word "shop".
SHOP_NOUNS = {
    *("bakery", "bookmaker", "boutique", "butcher", "car_repair", "chemist", "copyshop", "deli"),
    *("department_store", "florist", "funeral_directors", "garden_centre", "greengrocer"),
    *("hairdresser", "kiosk", "laundry", "locksmith", "massage", "newsagent", "optician"),
    *("pawnbroker", "perfumery", "supermarket", "tailor", "travel_agency", "variety_store"),
}


def find_place_kind(tags: Tags) -> PlaceKind | None:
    for category, key, values in CATEGORY_RULES:
        value = tags.get(key, "").strip().lower()
        if value in values or ("*" in values and value not in ("", "no")):
            return PlaceKind(category, build_subcategory(key, value.partition(";")[0].strip()))
    return None


def build_subcategory(key: str, value: str) -> str:
    if label := SUBCATEGORY_LABELS.get(f"{key}={value}"):
        return label
    label = value.replace("_", " ").capitalize()
    if key == "shop" and value not in SHOP_NOUNS and not value.endswith(("shop", "store")):
        return f"{label} shop"
    return label
