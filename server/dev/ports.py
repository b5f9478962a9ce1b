"""The dev stack's addresses, which count up from DEV_PORT."""

from ipaddress import ip_address

import ifaddr
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOST = "127.0.0.1"


class DevPorts(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_")

    port: int = 5100
    lan: bool = False

    @property
    def api_port(self) -> int:
        return self.port

    @property
    def control_port(self) -> int:
        return self.port + 1

    @property
    def smtp_port(self) -> int:
        return self.port + 2

    @property
    def fake_tesla_port(self) -> int:
        return self.port + 3

    @property
    def preview_port(self) -> int:
        return self.port + 4

    @property
    def bind_host(self) -> str:
        """The interface of the services that a phone needs. The others always bind to LOOPBACK_HOST."""
        return "0.0.0.0" if self.lan else LOOPBACK_HOST

    def find_device_host(self) -> str:
        """Return the address at which the app's device reaches this machine."""
        if not self.lan:
            return LOOPBACK_HOST
        hosts = (ip.ip for adapter in ifaddr.get_adapters() for ip in adapter.ips if isinstance(ip.ip, str))
        return next((host for host in hosts if not ip_address(host).is_loopback), LOOPBACK_HOST)
