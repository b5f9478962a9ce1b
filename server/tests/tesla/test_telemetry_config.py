import pytest

from dev.fake_tesla.settings import build_tesla_settings
from joulebook.telemetry.fields import DIAGNOSTICS_FIELD_NAMES, FIELDS, LOCATION_FIELD_NAMES
from joulebook.tesla.telemetry_config import build_telemetry_config

SETTINGS = build_tesla_settings("http://127.0.0.1")
ALL_CATEGORIES = {"location", "diagnostics"}
CURRENT_FIRMWARE = (2026, 32)


def test_configuration_asks_for_exactly_the_fields_that_the_logbook_reads():
    assert build_telemetry_config(SETTINGS, ALL_CATEGORIES, CURRENT_FIRMWARE)["fields"].keys() == FIELDS.keys()


@pytest.mark.parametrize(
    ("category", "omitted_names"), [("location", LOCATION_FIELD_NAMES), ("diagnostics", DIAGNOSTICS_FIELD_NAMES)]
)
def test_category_without_consent_leaves_out_its_fields(category, omitted_names):
    config = build_telemetry_config(SETTINGS, ALL_CATEGORIES - {category}, CURRENT_FIRMWARE)

    assert config["fields"].keys() == FIELDS.keys() - omitted_names


@pytest.mark.parametrize("firmware", [(2024, 26), None])
def test_oldest_or_unknown_firmware_gets_only_what_it_understands(firmware):
    config = build_telemetry_config(SETTINGS, ALL_CATEGORIES, firmware)

    assert FIELDS.keys() - config["fields"].keys() == {"DetailedChargeState", "LocatedAtHome", "LocatedAtWork"}
    assert {option for options in config["fields"].values() for option in options} == {"interval_seconds"}
    assert "delivery_policy" not in config


@pytest.mark.parametrize(("firmware", "has_delta"), [((2024, 44, 32), False), ((2025, 2, 6), True)])
def test_location_delta_needs_firmware_2025_2_6(firmware, has_delta):
    config = build_telemetry_config(SETTINGS, ALL_CATEGORIES, firmware)

    assert ("minimum_delta" in config["fields"]["Location"]) is has_delta
