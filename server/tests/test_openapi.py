from collections import defaultdict


def test_each_path_belongs_to_one_blueprint(app):
    """flask-openapi3 keeps only the last blueprint's operations for a path."""
    blueprint_names_by_path = defaultdict(set)

    for rule in app.url_map.iter_rules():
        blueprint_names_by_path[rule.rule].add(rule.endpoint.partition(".")[0])

    assert {path: names for path, names in blueprint_names_by_path.items() if len(names) > 1} == {}
