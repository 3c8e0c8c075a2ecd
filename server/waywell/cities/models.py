"""Cities from GeoNames, and every name that each is known by."""

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base

PROMINENT_WEIGHT = 20_000


class City(Base):
    __tablename__ = "city"
    __table_args__ = (Index(None, "lat", "lon"),)

    # The GeoNames id, so that an id stored on a device is the same in every database.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    name: Mapped[str]
    region: Mapped[str | None]
    country: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    time_zone: Mapped[str]
    population: Mapped[int]


class CityName(Base):
    """A normalised name. It is only ever written with its city, so it has no foreign key."""

    __tablename__ = "city_name"
    __table_args__ = (
        Index(
            "ix_city_name_prominent",
            "name",
            postgresql_include=["city_id", "weight"],
            postgresql_where=text(f"weight >= {PROMINENT_WEIGHT}"),
        ),
    )

    # The C collation lets the primary key serve prefix matches.
    name: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    city_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # The city's population, reduced for an alternate name.
    weight: Mapped[int]
