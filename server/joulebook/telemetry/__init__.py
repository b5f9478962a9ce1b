"""The path from the broker to the logbook tables: decoder, consumer, storage and processor."""
