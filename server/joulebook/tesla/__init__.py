"""The link to Tesla: OAuth, the Fleet API and each car's telemetry configuration."""
