"""The credit that each source's licence requires on a place's page."""

import re
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import select

from waywell.database import db
from waywell.imports.models import SourceRecord
from waywell.places.models import FactSource

SPREADSHEET_NAMESPACE_PREFIX = "spreadsheet:"
# A dataset is named after its file by default.
FILE_EXTENSION = re.compile(r"\.(csv|tsv|txt|xlsx)$", re.IGNORECASE)


@dataclass(frozen=True)
class Attribution:
    source: FactSource
    text: str
    url: str | None


OPEN_DATA_ATTRIBUTIONS = {
    FactSource.OPENSTREETMAP: Attribution(
        FactSource.OPENSTREETMAP,
        "© OpenStreetMap contributors, Open Database Licence",
        "https://www.openstreetmap.org/copyright",
    ),
    FactSource.ACCESLIBRE: Attribution(
        FactSource.ACCESLIBRE,
        "Acceslibre, Licence Ouverte 2.0",
        "https://acceslibre.beta.gouv.fr",
    ),
}


def build_namespace(source: FactSource, dataset_name: str) -> str:
    if source == FactSource.SPREADSHEET:
        return SPREADSHEET_NAMESPACE_PREFIX + dataset_name
    return source.value


def build_attribution(source: FactSource, namespace: str) -> Attribution:
    if source == FactSource.SPREADSHEET:
        dataset_name = namespace.removeprefix(SPREADSHEET_NAMESPACE_PREFIX)
        return Attribution(source, FILE_EXTENSION.sub("", dataset_name), None)
    return OPEN_DATA_ATTRIBUTIONS[source]


def get_attributions(place_ids: Collection[int]) -> defaultdict[int, list[Attribution]]:
    """Map place ids to attributions in one statement. A place without a source maps to `[]`.

    Removed records count too: an unlisted or certified place still shows their data.
    """
    rows = db.session.execute(
        select(SourceRecord.place_id, SourceRecord.source, SourceRecord.namespace)
        .where(SourceRecord.place_id.in_(place_ids))
        .distinct()
        .order_by(SourceRecord.namespace)
    )
    attributions: defaultdict[int, list[Attribution]] = defaultdict(list)
    for place_id, source, namespace in rows:
        attributions[place_id].append(build_attribution(source, namespace))
    return attributions
