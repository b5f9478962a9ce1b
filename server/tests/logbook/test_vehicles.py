import pytest

from joulebook.logbook.vehicles import CarModel, decode_model, decode_model_year, get_nominal_capacity_kwh


@pytest.mark.parametrize(
    ("vin", "expected_model", "expected_year"),
    [
        ("5YJSA1E26HF000001", CarModel.S, 2017),
        ("5YJ3E1EB5NF000001", CarModel.THREE, 2022),
        ("5YJXCDE25JF000001", CarModel.X, 2018),
        ("XP7YGCEK5VB000001", CarModel.Y, 2027),
        ("7G2CEHED5RA000001", CarModel.CYBERTRUCK, 2024),
        ("7G2TAEEB5PN000001", None, 2023),
        ("5YJ3", None, None),
    ],
)
def test_vin_gives_model_and_year(vin, expected_model, expected_year):
    assert (decode_model(vin), decode_model_year(vin)) == (expected_model, expected_year)


@pytest.mark.parametrize(
    ("model", "model_year", "trim", "expected_kwh"),
    [
        (CarModel.THREE, 2020, "50", 51.3),
        (CarModel.THREE, 2021, "50", 55.0),
        (CarModel.THREE, 2024, "50", 60.2),
        (CarModel.THREE, 2019, "p74d", 77.0),
        (CarModel.Y, 2025, "74D", 78.5),
        (CarModel.Y, 2026, None, 82.7),
        (CarModel.Y, None, "new badge", 82.7),
        (CarModel.S, 2014, "P85+", 82.0),
        (CarModel.X, 2022, "", 99.5),
        (CarModel.CYBERTRUCK, 2024, "100D", 123.0),
    ],
)
def test_nominal_capacity_follows_trim_and_year(model, model_year, trim, expected_kwh):
    assert get_nominal_capacity_kwh(model, model_year, trim) == expected_kwh
