import json
import sys
from dataclasses import asdict
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.step_generation.step_maker import StepGenerationError, get_step_maker


def parse_input_line(line: str, line_number: int) -> str:
    try:
        record = json.loads(line)
    except json.JSONDecodeError as error:
        raise CommandError(f"line {line_number} is not valid JSON: {error.msg}") from error
    match record:
        case {"situation": str(situation)}:
            return situation
    raise CommandError(f'line {line_number} must be an object with a string "situation"')


class Command(BaseCommand):
    help = 'Read one {"situation": ...} a line from standard input and print one {"steps": [...]} a line.'
    requires_system_checks = ()

    def handle(self, *_args: Any, **_options: Any) -> None:
        step_maker = get_step_maker()
        for line_number, line in enumerate(sys.stdin, start=1):
            if not line.strip():
                continue
            try:
                steps = step_maker.make_steps(situation=parse_input_line(line, line_number))
            except StepGenerationError as error:
                self.stdout.write(json.dumps({"steps": [], "reason": error.reason}))
            else:
                self.stdout.write(json.dumps({"steps": [asdict(step) for step in steps]}))
