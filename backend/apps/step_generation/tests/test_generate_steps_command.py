import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command


@pytest.fixture
def run_command(monkeypatch):
    def run_with_input(input_text):
        monkeypatch.setattr("sys.stdin", StringIO(input_text))
        output = StringIO()
        call_command("generate_steps", stdout=output)
        return [json.loads(line) for line in output.getvalue().splitlines()]

    return run_with_input


def test_prints_one_line_for_each_situation(run_command):
    records = run_command('{"situation": "teeth"}\n\n{"situation": "hands"}\n')

    assert [record["steps"][0] for record in records] == [
        {"text": "Squeeze on toothpaste", "symbol_id": "add-toothpaste"},
        {"text": "Rub your hands", "symbol_id": "rub-hands"},
    ]


def test_prints_an_empty_list_for_a_refusal(run_command):
    assert run_command('{"situation": "refused"}\n') == [{"steps": [], "reason": "refused"}]


@pytest.mark.parametrize("line", ["not json", "[]", '{"situation": 3}'])
def test_invalid_input_names_its_line(run_command, line):
    with pytest.raises(CommandError, match="line 2"):
        run_command(f'{{"situation": "teeth"}}\n{line}\n')
