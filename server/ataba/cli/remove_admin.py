import click
from flask.cli import with_appcontext

from ataba.domain.errors import RefusalError
from ataba.services.admin.admins import remove_admin


@click.command("remove-admin")
@click.argument("identity")
@with_appcontext
def run_command(identity: str) -> None:
    """Remove the admin who signs in with IDENTITY, and end that admin's sessions."""
    try:
        admin = remove_admin(identity)
    except RefusalError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"{admin.name} is no longer an admin")
