"""Countries with their currencies and time zones, from CLDR and the tz database."""

import re
from collections import defaultdict
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies

from ataba.schemas.admin.cities import CountryOption, CurrencyOption, TimeZoneOption
from ataba.schemas.base import PointResponse

# ISO 6709: signed degrees, minutes and optional seconds of the latitude, then of the longitude.
COORDINATES_PATTERN = re.compile(r"([+-])(\d{2})(\d{2})\d*([+-])(\d{3})(\d{2})")

ENGLISH = Locale("en")
ARABIC = Locale("ar")


@cache
def list_countries() -> list[CountryOption]:
    return [
        CountryOption(
            code=code,
            name_en=ENGLISH.territories[code],
            name_ar=ARABIC.territories[code],
            currency=_build_currency_option(currencies[-1]),
            time_zones=time_zones,
        )
        for code, time_zones in _load_time_zones_by_country().items()
        if (currencies := get_territory_currencies(code))
    ]


def _build_currency_option(code: str) -> CurrencyOption:
    return CurrencyOption(
        code=code,
        name_en=get_currency_name(code, locale=ENGLISH),
        name_ar=get_currency_name(code, locale=ARABIC),
    )


def _load_time_zones_by_country() -> dict[str, list[TimeZoneOption]]:
    time_zones_by_country = defaultdict(list)
    for line in files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines():
        if line.startswith("#"):
            continue
        country_code, coordinates, zone_id = line.split("\t")[:3]
        zone = ZoneInfo(zone_id)
        time_zones_by_country[country_code].append(
            TimeZoneOption(
                id=zone_id,
                name_en=get_timezone_location(zone, ENGLISH, return_city=True),
                name_ar=get_timezone_location(zone, ARABIC, return_city=True),
                center=_parse_coordinates(coordinates),
            )
        )
    return time_zones_by_country


def _parse_coordinates(coordinates: str) -> PointResponse:
    (parts,) = COORDINATES_PATTERN.findall(coordinates)
    return PointResponse(lat=_convert_to_degrees(*parts[:3]), lng=_convert_to_degrees(*parts[3:]))


def _convert_to_degrees(sign: str, degrees: str, minutes: str) -> float:
    magnitude = round(int(degrees) + int(minutes) / 60, 3)
    return -magnitude if sign == "-" else magnitude
