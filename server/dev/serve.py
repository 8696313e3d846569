"""Prepares the database, then runs the API, the worker and beat until interrupted."""

import argparse
import os
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack

from sqlalchemy import make_url

from dev.databases import DATABASE_URL, create_temporary_database, prepare_database
from dev.settings import STATE_DIRECTORY, load_secret_key


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="0.0.0.0 lets a phone on the LAN connect")
    parser.add_argument("--port", type=int, default=5001)
    parser.add_argument("--temporary", action="store_true", help="use a new database and drop it on exit")
    parser.add_argument("--no-seed", action="store_true", help="leave a new database empty")
    parser.add_argument("--simulate", action="store_true", help="also run the simulator")
    return parser.parse_args()


def exit_on_signal(*_arguments: object) -> None:
    # npm and concurrently each forward the signal, and a repeat must not interrupt the cleanup.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    sys.exit()


def main() -> None:
    arguments = parse_arguments()
    signal.signal(signal.SIGTERM, exit_on_signal)
    signal.signal(signal.SIGINT, exit_on_signal)
    load_secret_key()
    with ExitStack() as stack:
        database_url = (
            stack.enter_context(create_temporary_database("ataba_e2e"))
            if arguments.temporary
            else DATABASE_URL
        )
        prepare_database(database_url)
        state_directory = STATE_DIRECTORY / str(make_url(database_url).database)
        state_directory.mkdir(exist_ok=True)
        if arguments.temporary:
            stack.callback(shutil.rmtree, state_directory)
            print(f"Temporary database: {state_directory.name}", flush=True)
        environment = {**os.environ, "DATABASE_URL": database_url}
        if not arguments.no_seed:
            subprocess.run([sys.executable, "-m", "dev.seed"], env=environment, check=True)
        address = f"{arguments.host}:{arguments.port}"
        celery = ["celery", "--quiet", "--app=dev.worker:celery"]
        commands = [
            ["gunicorn", "--config=python:dev.gunicorn_config", f"--bind={address}", "dev.app:app"],
            [*celery, "worker", "--pool=threads", "--concurrency=4", "--without-mingle", "--without-gossip"],
            [*celery, "beat", f"--schedule={state_directory / 'beat'}"],
        ]
        if arguments.simulate:
            commands.append(["dev.simulator", f"--port={arguments.port}"])
        for command in commands:
            process = subprocess.Popen([sys.executable, "-m", *command], env=environment)
            stack.enter_context(process)
            stack.callback(process.terminate)
        os.wait()
        sys.exit("a server process exited; stopping the others")


if __name__ == "__main__":
    main()
