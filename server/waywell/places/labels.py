"""The words that users see for a place's enumerated values."""

from waywell.places.criteria import CriterionGroup, CriterionValue
from waywell.places.models import Category, FactSource

CATEGORY_LABELS = {
    Category.LODGING: "Stay",
    Category.FOOD_DRINK: "Eat and drink",
    Category.OUTING: "Go out",
    Category.TRANSPORT: "Get around",
    Category.SHOP: "Shops",
    Category.SERVICE: "Services",
}
GROUP_LABELS = {
    CriterionGroup.MOBILITY: "Mobility",
    CriterionGroup.HEARING: "Hearing",
    CriterionGroup.SIGHT: "Sight",
    CriterionGroup.COGNITIVE: "Cognitive and mental",
    CriterionGroup.INVISIBLE: "Invisible conditions",
}
VALUE_LABELS = {
    CriterionValue.YES: "Yes",
    CriterionValue.NO: "No",
    CriterionValue.UNKNOWN: "Unknown",
}
SOURCE_LABELS = {
    FactSource.OPENSTREETMAP: "OpenStreetMap",
    FactSource.ACCESLIBRE: "Acceslibre",
    FactSource.SPREADSHEET: "A partner’s survey",
    FactSource.MULTIPLE: "Several sources",
    FactSource.MODERATOR: "Waywell",
    FactSource.MEMBER: "A member, approved by Waywell",
}
