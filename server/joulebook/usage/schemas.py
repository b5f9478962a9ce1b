from pydantic import Field

from joulebook.api.schemas import RequestBody


class ScreenViews(RequestBody):
    screen: str = Field(pattern=r"^[A-Za-z]{1,40}$", description="A route name, without parameters")
    view_count: int = Field(ge=1, le=1000)


class UsageReport(RequestBody):
    screens: list[ScreenViews] = Field(max_length=50)
