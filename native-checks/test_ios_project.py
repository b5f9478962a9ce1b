import plistlib
import re

import pytest

APP_GROUP = "group.app.joulebook"


@pytest.fixture(scope="module")
def ios_directory(prebuild_directory):
    return prebuild_directory / "ios"


@pytest.fixture(scope="module")
def xcode_project(ios_directory):
    return (ios_directory / "Joulebook.xcodeproj/project.pbxproj").read_text()


@pytest.fixture(scope="module")
def info_plist(ios_directory):
    return plistlib.loads((ios_directory / "Joulebook/Info.plist").read_bytes())


def get_target(xcode_project, name):
    targets = re.findall(r"isa = PBXNativeTarget;.*?\n\t\t};", xcode_project, re.DOTALL)
    [target] = [target for target in targets if f"\tname = {name};" in target]
    return target


def test_app_embeds_the_widget_extension(xcode_project):
    assert "com.apple.product-type.app-extension" in get_target(xcode_project, "ExpoWidgetsTarget")
    assert "Embed Foundation Extensions" in get_target(xcode_project, "Joulebook")


def test_app_target_compiles_the_intents(xcode_project):
    assert re.search(r"fileSystemSynchronizedGroups = \([^)]*app-intents", get_target(xcode_project, "Joulebook"))
    assert "path = ../app-intents;" in xcode_project.replace('"', "")


@pytest.mark.parametrize("target_name", ["Joulebook", "ExpoWidgetsTarget"])
def test_target_has_the_app_group(ios_directory, target_name):
    entitlements = plistlib.loads((ios_directory / target_name / f"{target_name}.entitlements").read_bytes())

    assert entitlements["com.apple.security.application-groups"] == [APP_GROUP]


def test_intents_can_find_the_app_group(info_plist):
    assert info_plist["ExpoWidgetsAppGroupIdentifier"] == APP_GROUP


def test_app_declares_live_activities_and_the_background_task(info_plist):
    assert info_plist["NSSupportsLiveActivities"] is True
    assert "processing" in info_plist["UIBackgroundModes"]
    assert info_plist["BGTaskSchedulerPermittedIdentifiers"]


def test_privacy_manifest_gives_the_app_group_reason_for_user_defaults(ios_directory):
    manifest = plistlib.loads((ios_directory / "Joulebook/PrivacyInfo.xcprivacy").read_bytes())
    reasons_by_type = {
        entry["NSPrivacyAccessedAPIType"]: entry["NSPrivacyAccessedAPITypeReasons"]
        for entry in manifest["NSPrivacyAccessedAPITypes"]
    }

    assert "1C8F.1" in reasons_by_type["NSPrivacyAccessedAPICategoryUserDefaults"]


def test_app_opens_its_links(info_plist):
    assert any("joulebook" in url_type["CFBundleURLSchemes"] for url_type in info_plist["CFBundleURLTypes"])


@pytest.mark.parametrize(
    ("widget_name", "expected_families"),
    [
        ("CarWidget", {"systemSmall", "systemMedium"}),
        ("LockScreenCarWidget", {"accessoryCircular", "accessoryRectangular", "accessoryInline"}),
    ],
)
def test_widget_supports_its_families(ios_directory, widget_name, expected_families):
    source = (ios_directory / f"ExpoWidgetsTarget/{widget_name}.swift").read_text()

    assert set(re.findall(r"\.((?:system|accessory)[A-Z]\w+)", source)) == expected_families
