"""Fixtures of `npm run check:native`, which needs neither Xcode nor the Android SDK."""

import json
import os
import shutil
import subprocess
from pathlib import Path

import pytest

PREBUILD_INPUTS = ["app.config.ts", "package.json", "app-intents", "assets", "plugins", "src"]
EXPO_ENVIRONMENT = {
    "CI": "1",
    "EXPO_OFFLINE": "1",
    "EXPO_NO_TELEMETRY": "1",
    "EXPO_PUBLIC_API_URL": "https://api.example",
}


@pytest.fixture(scope="session")
def project_root():
    return Path(__file__).resolve().parent.parent


@pytest.fixture(scope="session")
def run_node(project_root):
    """Return a function that runs a script of node_modules in working_directory."""

    def run(script, *arguments, working_directory=project_root):
        command = ["node", project_root / "node_modules" / script, *arguments]
        subprocess.run(command, cwd=working_directory, env=os.environ | EXPO_ENVIRONMENT, check=True)

    return run


@pytest.fixture(scope="session")
def prebuild_directory(project_root, run_node, tmp_path_factory):
    """A scratch copy of the app with its generated ios/ and android/ projects."""
    directory = tmp_path_factory.mktemp("prebuild")
    for name in PREBUILD_INPUTS:
        source = project_root / name
        (shutil.copytree if source.is_dir() else shutil.copy)(source, directory / name)
    (directory / "node_modules").symlink_to(project_root / "node_modules")
    run_node("expo/bin/cli", "prebuild", "--no-install", working_directory=directory)
    return directory


@pytest.fixture(scope="session")
def topic_texts(project_root):
    """The phrases and labels that the Voice and shortcuts screen shows, by topic."""
    return json.loads((project_root / "src/i18n/locales/en/checks.json").read_text())["topics"]
