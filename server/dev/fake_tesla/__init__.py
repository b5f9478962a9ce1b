"""A stand-in for Tesla's OAuth server, Fleet API and vehicle-command proxy."""
