"""Compares the logbook of a simulated year with the true values of the simulator."""
