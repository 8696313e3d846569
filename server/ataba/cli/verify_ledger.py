import click
from flask.cli import with_appcontext

from ataba.services.verification.checks import CHECKS
from ataba.services.verification.mismatches import find_mismatches


@click.command("verify-ledger")
@with_appcontext
def run_command() -> None:
    """Check that balances, counters, totals and payment states agree. Exits with 1 on a mismatch."""
    mismatch_count = 0
    for mismatch in find_mismatches():
        click.echo(mismatch)
        mismatch_count += 1
    if mismatch_count:
        raise click.ClickException(f"mismatches found: {mismatch_count}")
    click.echo(f"All {len(CHECKS)} checks passed.")
