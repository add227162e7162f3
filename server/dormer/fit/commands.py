"""`flask fit`: runs the lifestyle model without a database."""

import json
import sys

import click
from flask.cli import AppGroup
from pydantic import BaseModel, ValidationError

from dormer.core.services import get_services
from dormer.fit.text_pairs import score_text_pair

commands = AppGroup("fit", help="Run the lifestyle model.")


class TextPair(BaseModel):
    note: str
    description: str


@commands.command("score")
def print_scores() -> None:
    """Read {"note", "description"} JSON lines on stdin and print {"fit", "reason"} lines."""
    scorer = get_services().fit_scorer
    for line_number, line in enumerate(sys.stdin.buffer, 1):
        if not line.strip():
            continue
        try:
            pair = TextPair.model_validate_json(line)
        except ValidationError as error:
            raise click.ClickException(
                f'Line {line_number} is not a JSON object with the strings "note" and '
                f'"description": {error.errors()[0]["msg"]}'
            ) from error
        fit, reason = score_text_pair(scorer, pair.note, pair.description)
        click.echo(json.dumps({"fit": round(fit, 6), "reason": reason}))
