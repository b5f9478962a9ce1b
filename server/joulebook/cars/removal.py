from joulebook.cars.models import Car


def remove_car(car: Car) -> None:
    """Hide car and stop its recording. The caller commits; erase_deleted_records then deletes its rows."""
    car.status = "removed"
    car.is_recording = False
