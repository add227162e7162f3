import click
from flask.cli import AppGroup
from pydantic import ValidationError

from dormer.accounts.fields import DisplayName, Phone
from dormer.accounts.models import Role, User
from dormer.accounts.ownership import find_phone_owner
from dormer.core.cli import require_database
from dormer.core.database import db
from dormer.core.schemas import RequestModel

commands = AppGroup("users", help="Manage accounts.")


class OperatorOptions(RequestModel):
    phone: Phone
    name: DisplayName


@commands.command("create-operator")
@click.option("--phone", required=True, help="The number that receives sign-in codes.")
@click.option("--name", required=True, help="The name shown in the audit log.")
def create_operator(phone: str, name: str) -> None:
    """Create an operator, who then signs in by phone."""
    try:
        options = OperatorOptions(phone=phone, name=name)
    except ValidationError as error:
        issue = error.errors()[0]
        raise click.BadParameter(issue["msg"], param_hint=f"--{issue['loc'][0]}") from None
    require_database()
    if find_phone_owner(options.phone):
        raise click.ClickException(f"An account already has the phone number {options.phone}.")
    user = User(
        role=Role.OPERATOR, display_name=options.name, phone=options.phone, phone_verified=True
    )
    db.session.add(user)
    db.session.commit()
    click.echo(f"Created operator {user.id}. Sign in by phone with {user.phone}.")
