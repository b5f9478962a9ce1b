import pytest

from dev.simulator import CarSimulator


@pytest.fixture
def simulator(car):
    return CarSimulator(vin=car.vin)
