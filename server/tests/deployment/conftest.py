"""Runs the files in deploy/ as an operator would, with only their paths and ports changed."""

import os
import re
import shlex
import shutil
import subprocess
import sys
from contextlib import ExitStack
from types import SimpleNamespace
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from benchmarks.processes import find_free_port
from dev.api_client import wait_for_api
from dev.databases import SERVER_DIRECTORY

DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


def read_unit_command(unit_name, state_directory):
    unit_text = (DEPLOY_DIRECTORY / "systemd" / f"ataba-{unit_name}.service").read_text()
    command = re.search(r"^ExecStart=(.*)", unit_text, re.MULTILINE)[1].replace("%H", "localhost")
    return shlex.split(
        command.replace("/opt/ataba/server/.venv", sys.prefix).replace("/var/lib/ataba", str(state_directory))
    )


def prepare_nginx(directory, tls_port, api_port):
    certificate_command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem "
        "-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(certificate_command.split(), cwd=directory, check=True, capture_output=True)
    site_config = (
        (DEPLOY_DIRECTORY / "nginx.conf")
        .read_text()
        .replace("listen 443", f"listen 127.0.0.1:{tls_port}")
        .replace(":8000", f":{api_port}")
        .replace("/etc/ataba", str(directory))
    )
    temp_paths = "".join(
        f"{name}_temp_path {name};" for name in ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]
    )
    (directory / "nginx.conf").write_text(
        "daemon off; master_process off; pid nginx.pid; events {}"
        f"http {{ access_log off; {temp_paths}\n{site_config} }}"
    )
    return ["nginx", "-e", "stderr", "-p", str(directory), "-c", "nginx.conf"]


@pytest.fixture(scope="module")
def production_stack(settings, tmp_path_factory):
    if shutil.which("nginx") is None:
        pytest.skip("nginx is not installed")
    directory = tmp_path_factory.mktemp("deployment")
    inbox = Inbox()
    smtp_server = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), ready_timeout=60)
    api_port, tls_port = find_free_port(), find_free_port()
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": f"ataba_test_{uuid4().hex}",
        "SECRET_KEY": uuid4().hex,
        "METRICS_TOKEN": uuid4().hex,
        "PHOTO_DIRECTORY": str(directory / "photos"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "Ataba <no-reply@example.org>",
        "TRUSTED_PROXY_COUNT": "1",
        "SIGN_IN_RATE_LIMIT_PER_IP": "30/day",
        "WEB_CONCURRENCY": "2",
        "API_BIND": f"127.0.0.1:{api_port}",
    }
    commands = [
        read_unit_command(unit_name, directory) for unit_name in ["api", "worker", "slow-worker", "beat"]
    ]
    log_path = directory / "server.log"
    with ExitStack() as stack:
        smtp_server.start()
        stack.callback(smtp_server.stop)
        log_file = stack.enter_context(log_path.open("a"))
        for command in [prepare_nginx(directory, tls_port, api_port), *commands]:
            process = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
            )
            stack.enter_context(process)
            stack.callback(process.terminate)
        wait_for_api(f"http://127.0.0.1:{api_port}")
        yield SimpleNamespace(
            public_url=f"https://127.0.0.1:{tls_port}",
            internal_url=f"http://127.0.0.1:{api_port}",
            certificate_path=str(directory / "fullchain.pem"),
            metrics_token=environment["METRICS_TOKEN"],
            inbox=inbox,
            log_path=log_path,
        )
