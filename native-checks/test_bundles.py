"""The JavaScript that a release build embeds, produced by the commands that Xcode and Gradle run."""

import json
import os

import pytest

REGISTRY_CONFIG_PATHS = {
    "ios": "ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json",
    "android": "android/app/src/main/expo-widgets-layout-registry.config.json",
}
WIDGET_NAMES = {"ios": {"CarWidget", "LockScreenCarWidget"}, "android": {"CarWidget"}}


@pytest.fixture(scope="module", params=["ios", "android"])
def platform(request):
    return request.param


@pytest.fixture(scope="module")
def bundled_paths(platform, project_root, run_node, tmp_path_factory):
    """The production bundle's modules, relative to the repository."""
    directory = tmp_path_factory.mktemp(platform)
    run_node(
        *("expo/bin/cli", "export:embed", "--platform", platform, "--dev", "false", "--entry-file", "index.ts"),
        *("--bundle-output", directory / "main.js", "--sourcemap-output", directory / "main.map"),
    )
    sections = json.loads((directory / "main.map").read_text())["sections"]
    sources = [source for section in sections for source in section["map"]["sources"]]
    return [source.removeprefix(str(project_root)).lstrip(os.sep) for source in sources]


def test_production_bundle_holds_nothing_from_dev(bundled_paths):
    assert "src/App.tsx" in bundled_paths
    assert [path for path in bundled_paths if path.startswith(("dev/", "e2e/")) or ".test." in path] == []


def test_production_bundle_holds_only_its_own_platform_layouts(platform, bundled_paths):
    directories = {path.split("/")[2] for path in bundled_paths if path.startswith("src/widgets/")}

    assert directories & {"ios", "android"} == {platform}


def test_widgets_have_a_signed_out_layout_before_the_first_launch(
    platform, project_root, prebuild_directory, run_node, tmp_path
):
    registry_path = tmp_path / "registry.json"
    config_path = prebuild_directory / REGISTRY_CONFIG_PATHS[platform]

    run_node("expo-widgets/scripts/build-layout-registry.mjs", project_root, platform, registry_path, config_path)

    widgets = json.loads(registry_path.read_text())["widgets"]
    assert set(widgets) == WIDGET_NAMES[platform]
    assert {widget["initialProps"]["fallback"]["message"] for widget in widgets.values()} == {"Sign in to see your car"}
