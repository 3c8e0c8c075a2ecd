from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from waywell.database import db
from waywell.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth")
def get_health() -> Health:
    """Answers 503 when the database is unreachable."""
    db.session.execute(select(1))
    return Health(status="ok")
