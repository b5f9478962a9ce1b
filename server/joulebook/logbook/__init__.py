"""The logbook rules, as pure functions and data: no Flask, SQLAlchemy or clock."""
