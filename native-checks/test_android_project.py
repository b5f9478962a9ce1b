import re
from xml.etree import ElementTree

import pytest

ANDROID = "{http://schemas.android.com/apk/res/android}"
TOOLS = "{http://schemas.android.com/tools}"
CAPABILITY = "actions.intent.OPEN_APP_FEATURE"


@pytest.fixture(scope="module")
def source_directory(prebuild_directory):
    return prebuild_directory / "android/app/src/main"


@pytest.fixture(scope="module")
def manifest(source_directory):
    return ElementTree.parse(source_directory / "AndroidManifest.xml")


@pytest.fixture(scope="module")
def shortcuts(source_directory):
    return ElementTree.parse(source_directory / "res/xml/shortcuts.xml")


def list_attributes(tree, path, name):
    return [element.get(ANDROID + name) for element in tree.findall(path)]


def test_main_activity_declares_the_shortcuts_and_opens_their_links(manifest):
    activity = manifest.find(f"application/activity[@{ANDROID}name='.MainActivity']")

    assert list_attributes(activity, f"meta-data[@{ANDROID}name='android.app.shortcuts']", "resource") == [
        "@xml/shortcuts"
    ]
    assert "joulebook" in list_attributes(activity, "intent-filter/data", "scheme")


def test_manifest_requests_only_the_permissions_in_use(manifest):
    permissions = [element for element in manifest.findall("uses-permission") if element.get(TOOLS + "node") is None]

    assert {permission.get(ANDROID + "name").removeprefix("android.permission.") for permission in permissions} == {
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "INTERNET",
        "VIBRATE",
    }


def test_each_topic_has_a_launcher_shortcut(shortcuts, topic_texts):
    assert list_attributes(shortcuts, "shortcut/intent", "data") == [
        f"joulebook://check?topic={topic}" for topic in topic_texts
    ]


def test_shortcuts_target_an_existing_activity(source_directory, shortcuts):
    [class_name] = set(list_attributes(shortcuts, ".//intent", "targetClass"))

    assert (source_directory / "java" / f"{class_name.replace('.', '/')}.kt").is_file()


def test_app_action_passes_the_matched_shortcut_as_the_topic(shortcuts, topic_texts):
    assert list_attributes(shortcuts, "capability", "name") == [CAPABILITY]
    assert list_attributes(shortcuts, ".//url-template", "value") == ["joulebook://check?speak=true{&topic}"]
    assert list_attributes(shortcuts, "shortcut", "shortcutId") == list(topic_texts)
    assert list_attributes(shortcuts, "shortcut/capability-binding", "key") == [CAPABILITY] * len(topic_texts)


def test_each_assistant_phrase_names_a_synonym_of_its_topic(source_directory, topic_texts):
    resources = ElementTree.parse(source_directory / "res/values/check_synonyms.xml")

    for topic, texts in topic_texts.items():
        synonyms = resources.findall(f"string-array[@name='check_{topic}_synonyms']/item")
        assert texts["assistantPhrase"] in [f"Open {synonym.text} in Joulebook" for synonym in synonyms]


def test_shortcuts_refer_to_existing_resources(source_directory):
    defined_names = {
        element.get("name")
        for path in (source_directory / "res/values").glob("*.xml")
        for element in ElementTree.parse(path).getroot()
    }

    referenced_names = re.findall(r"@(?:string|array)/(\w+)", (source_directory / "res/xml/shortcuts.xml").read_text())

    assert referenced_names
    assert set(referenced_names) <= defined_names


def test_manifest_has_one_widget_receiver(manifest):
    actions = list_attributes(manifest, "application/receiver/intent-filter/action", "name")

    assert actions.count("android.appwidget.action.APPWIDGET_UPDATE") == 1
