"""The Swift sources, by their syntax tree. Nothing here compiles them."""

import json
import re
from pathlib import Path

import pytest
import tree_sitter_swift
from tree_sitter import Language, Parser

SWIFT_PATHS = sorted((Path(__file__).parent.parent / "app-intents").glob("*.swift"))
JSON_TYPES_BY_SWIFT_TYPE = {"String": "string", "Date": "string", "Double": "number", "Bool": "boolean"}


def parse_swift(path):
    return Parser(Language(tree_sitter_swift.language())).parse(path.read_bytes()).root_node


def get_text(node):
    return node.text.decode()


def list_children(node, node_type):
    return [child for child in node.children if child.type == node_type]


def find_structs(protocol):
    """Return the declarations that conform to protocol, by name."""
    return {
        get_text(declaration.child_by_field_name("name")): declaration
        for path in SWIFT_PATHS
        for declaration in list_children(parse_swift(path), "class_declaration")
        if protocol in map(get_text, list_children(declaration, "inheritance_specifier"))
    }


def get_property_types(declaration):
    return {
        get_text(member.child_by_field_name("name")): get_text(annotation).removeprefix(": ")
        for member in list_children(declaration.child_by_field_name("body"), "property_declaration")
        for annotation in list_children(member, "type_annotation")
    }


def get_intent_name(topic):
    return f"Check{topic.capitalize()}Intent"


def format_swift_type(schema):
    """Return a property's type, with JSON's name for a primitive: "string?", "[CarCheck]"."""
    if "anyOf" in schema:
        return f"{format_swift_type(schema['anyOf'][0])}?"
    if "$ref" in schema:
        return schema["$ref"].rsplit("/", 1)[1]
    return f"[{format_swift_type(schema['items'])}]" if schema["type"] == "array" else schema["type"]


@pytest.mark.parametrize("path", SWIFT_PATHS, ids=lambda path: path.name)
def test_source_has_no_syntax_error(path):
    assert not parse_swift(path).has_error


def test_each_topic_has_an_intent_with_a_car_parameter_a_dialog_and_a_value(topic_texts):
    intents = find_structs("AppIntent")

    assert set(intents) == {get_intent_name(topic) for topic in topic_texts}
    for topic in topic_texts:
        intent = intents[get_intent_name(topic)]
        assert get_property_types(intent)["car"] == "CarEntity?"
        assert f"CheckResult.load(\\.{topic}," in get_text(intent)
        assert "ReturnsValue<CheckResult> & ProvidesDialog" in get_text(intent)


@pytest.mark.parametrize("fragment", [".requiresLocalDeviceAuthentication", "includesLockState: true"])
def test_only_intents_that_require_an_unlocked_device_reveal_the_lock_state(fragment):
    intent_names = {name for name, intent in find_structs("AppIntent").items() if fragment in get_text(intent)}

    assert intent_names == {"CheckStatusIntent", "CheckLocksIntent"}


def test_app_shortcuts_have_the_phrases_that_the_app_lists(topic_texts):
    [provider] = find_structs("AppShortcutsProvider").values()
    source = get_text(provider).replace("\\(.applicationName)", "Joulebook").replace("\\(\\.$car)", "{{car}}")

    shortcuts = re.findall(r"intent: (\w+)\(\),\s*phrases: \[(.*?)\]", source, re.DOTALL)

    assert {name: re.findall(r'"(.*)"', phrases) for name, phrases in shortcuts} == {
        get_intent_name(topic): [texts["siriPhrase"], texts["siriCarPhrase"]] for topic, texts in topic_texts.items()
    }


@pytest.mark.parametrize("name", find_structs("Decodable"))
def test_decoded_type_matches_the_openapi_schema(project_root, name):
    schemas = json.loads((project_root / "server/openapi.json").read_text())["components"]["schemas"]

    for property_name, swift_type in get_property_types(find_structs("Decodable")[name]).items():
        actual = re.sub(r"\w+", lambda match: JSON_TYPES_BY_SWIFT_TYPE.get(match[0], match[0]), swift_type)
        assert actual == format_swift_type(schemas[name]["properties"][property_name]), property_name


def test_app_group_copy_has_no_field_for_the_token():
    assert set(get_property_types(find_structs("Codable")["SiriCache"])) == {
        "checksUrl",
        "selectedCarId",
        "checksJson",
        "defaults",
    }


def test_intents_read_the_keychain_key_that_the_app_writes(project_root):
    [key] = re.findall(r"SESSION_TOKEN_KEY = '(\w+)'", (project_root / "src/services/sessionToken.ts").read_text())

    assert f'sessionTokenKey = "{key}"' in (project_root / "app-intents/ChecksClient.swift").read_text()
