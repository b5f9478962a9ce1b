"""Sensor error. With `has_noise` off, every reading equals the true value."""

from random import Random

from dev.simulator.routes import Position, apply_offset

GPS_SIGMA_KM = 0.004
GPS_OUTLIER_PROBABILITY = 0.0005
GPS_OUTLIER_SIGMA_KM = 30
SOC_SIGMA_PCT = 0.05
SOC_BIAS_SIGMA_PCT = 0.4
SOC_BIAS_CORRELATION = 0.98
POWER_RELATIVE_SIGMA = 0.01
COUNTER_STEP_KWH = 0.02
AC_EFFICIENCY = 0.92
AC_EFFICIENCY_RANGE = (0.85, 0.95)


class Sensors:
    def __init__(self, random: Random, has_noise: bool) -> None:
        self._random = random
        self._has_noise = has_noise
        self._soc_bias_pct = 0.0

    def measure_position(self, position: Position) -> Position:
        if not self._has_noise:
            return position
        sigma_km = GPS_OUTLIER_SIGMA_KM if self._random.random() < GPS_OUTLIER_PROBABILITY else GPS_SIGMA_KM
        return apply_offset(position, complex(self._random.gauss(0, sigma_km), self._random.gauss(0, sigma_km)))

    def measure_soc(self, soc_pct: float) -> float:
        if not self._has_noise:
            return round(soc_pct, 6)
        # A battery management system's error drifts, so averaging readings does not remove it.
        innovation = self._random.gauss(0, SOC_BIAS_SIGMA_PCT * (1 - SOC_BIAS_CORRELATION**2) ** 0.5)
        self._soc_bias_pct = SOC_BIAS_CORRELATION * self._soc_bias_pct + innovation
        return round(min(100, max(0, soc_pct + self._soc_bias_pct + self._random.gauss(0, SOC_SIGMA_PCT))), 3)

    def measure_power(self, kw: float) -> float:
        return round(kw * self._random.gauss(1, POWER_RELATIVE_SIGMA) if self._has_noise else kw, 3)

    def measure_energy(self, kwh: float) -> float:
        return round(kwh - kwh % COUNTER_STEP_KWH if self._has_noise else kwh, 6)

    def sample_ac_efficiency(self) -> float:
        return self._random.uniform(*AC_EFFICIENCY_RANGE) if self._has_noise else AC_EFFICIENCY
