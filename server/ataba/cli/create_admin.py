import click
from flask.cli import with_appcontext

from ataba.domain.errors import RefusalError
from ataba.services.admin.admins import create_admin


@click.command("create-admin")
@click.argument("identity")
@click.option("--name", required=True, help="The name shown in the audit log.")
@with_appcontext
def run_command(identity: str, name: str) -> None:
    """Create an admin. IDENTITY is an e-mail address or a phone number with its country code."""
    if not name.strip():
        raise click.BadParameter("must not be blank", param_hint="--name")
    try:
        admin = create_admin(identity, name.strip())
    except RefusalError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"{admin.name} can sign in as an admin with {admin.email or admin.phone}")
