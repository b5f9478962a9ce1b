"""The loopback-only API that creates users, runs the simulator and moves the clock."""
