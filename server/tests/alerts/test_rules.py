import pytest

DEFAULT_RULES = {
    "disabledCategories": [],
    "mutedTypes": [],
    "lowSocPct": 20,
    "lowTireBar": 2.6,
    "quietHours": None,
    "isEmailEnabled": True,
}


def test_all_alerts_start_on(client):
    assert client.get("/alerts/rules").json == DEFAULT_RULES


def test_saved_rules_are_returned(client):
    rules = DEFAULT_RULES | {"mutedTypes": ["charge_no_power"], "quietHours": {"start": "00:00", "end": "07:00"}}

    client.put("/alerts/rules", json=rules)

    assert client.get("/alerts/rules").json == rules


@pytest.mark.parametrize(
    ("change", "field"),
    [
        ({"lowTireBar": 38}, "lowTireBar"),
        ({"quietHours": {"start": "22:00", "end": "22:00"}}, "quietHours"),
        ({"quietHours": {"start": "25:00", "end": "07:00"}}, "quietHours.start"),
    ],
)
def test_invalid_rule_names_the_field(client, change, field):
    assert client.put("/alerts/rules", json=DEFAULT_RULES | change).json["field"] == field
