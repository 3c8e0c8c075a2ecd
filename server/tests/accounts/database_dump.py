from sqlalchemy import text

from waywell.database import db


def dump_database():
    """Every row of every table but the criteria catalogue, as one string."""
    return "\n".join(
        row
        for table in db.metadata.sorted_tables
        if table.name != "criterion"
        for row in db.session.scalars(text(f'SELECT CAST(t AS text) FROM "{table.name}" AS t'))
    )
