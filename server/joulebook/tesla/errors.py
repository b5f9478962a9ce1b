"""Tesla's failures, grouped by what the caller does about them. No message holds a token or a code."""

from joulebook.tesla.settings import Region


class TeslaError(Exception):
    """A request to Tesla failed."""


class TeslaUnavailableError(TeslaError):
    """An outage, a rate limit or a fault of our developer account. The user's link is intact: retry later."""


class LinkExpiredError(TeslaError):
    """The user's authorization is gone, and only a new one restores it."""


class InvalidCodeError(TeslaError):
    """The authorization code is expired or already used."""


class MissingScopeError(TeslaError):
    """The user withheld a scope without which nothing can be recorded."""


class AccessTokenRejectedError(TeslaError):
    """The Fleet API refused the access token; a refresh may replace it."""


class VehicleNotFoundError(TeslaError):
    """The token has no owner access to the VIN."""


class VehicleRejectedError(TeslaError):
    """Tesla refuses requests for one car, for example with mobile access off. The account's other cars work."""


class WrongRegionError(TeslaError):
    def __init__(self, region: Region) -> None:
        super().__init__(f"the account belongs to region {region!r}")
        self.region = region
