import json

import pytest


@pytest.fixture
def run_score_command(app, replace_services, scorer):
    replace_services(fit_scorer=scorer)
    return lambda text: app.test_cli_runner().invoke(args=["fit", "score"], input=text)


def test_score_prints_one_line_per_pair(run_score_command):
    pairs = [
        {"note": "we have a dog", "description": "Fully fenced yard."},
        {"note": "🏡", "description": ""},
    ]

    result = run_score_command("\n\n".join(map(json.dumps, pairs)))

    first, second = map(json.loads, result.stdout.splitlines())
    assert first["fit"] > 0.7
    assert first["reason"] == "Fenced yard: “Fully fenced yard”"
    assert second == {"fit": 0.5, "reason": None}


def test_score_names_a_malformed_line(run_score_command):
    result = run_score_command('{"note": "", "description": ""}\n{"note": 1}')

    assert result.exit_code == 1
    assert "Line 2" in result.stderr
