from dataclasses import dataclass
from functools import cache
from importlib.resources import files


@dataclass(frozen=True, kw_only=True)
class TimeZone:
    name: str
    country: str
    region: str


@cache
def list_time_zones() -> list[TimeZone]:
    """Return the zones of each country. zoneinfo.available_timezones() has no countries and includes obsolete names."""
    country_by_code = {row[0]: row[1] for row in _read_table("iso3166.tab")}
    return [
        TimeZone(name=name, country=country_by_code[country_code], region="".join(region))
        for country_code, _coordinates, name, *region in _read_table("zone.tab")
    ]


def _read_table(file_name: str) -> list[list[str]]:
    lines = (files("tzdata.zoneinfo") / file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]
