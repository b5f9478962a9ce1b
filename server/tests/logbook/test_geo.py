import pytest

from joulebook.logbook.geo import Position, compute_distance_km, is_at_home

HOME = Position(48.1, 11.5)


def test_distance_of_one_degree_of_latitude_is_111_km():
    assert compute_distance_km(Position(48, 11), Position(49, 11)) == pytest.approx(111.2, abs=0.05)


def test_distance_across_antimeridian_takes_short_arc():
    assert compute_distance_km(Position(0, 179.99), Position(0, -179.99)) == pytest.approx(2.22, abs=0.01)


@pytest.mark.parametrize(("lat", "expected"), [(48.1013, True), (48.1014, False)])
def test_home_radius_is_150_m_whatever_the_car_reports(lat, expected):
    assert is_at_home(HOME, Position(lat, 11.5), located_at_home=not expected) is expected


@pytest.mark.parametrize(("home", "position"), [(None, HOME), (HOME, None)])
def test_located_at_home_decides_when_coordinates_are_missing(home, position):
    assert [is_at_home(home, position, flag) for flag in (True, False, None)] == [True, False, False]
