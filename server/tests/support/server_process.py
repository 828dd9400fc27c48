import os
import re
import signal
import subprocess
import sys
import tempfile
import time
from pathlib import Path
from typing import Self

from pydantic import SecretStr

from fairplanner.core.settings import Settings
from tests.support.mail_sink import find_free_port

CLI_PATH = Path(sys.executable).with_name("fairplanner")
STARTUP_TIMEOUT_SECONDS = 90


def build_environment(settings: Settings) -> dict[str, str]:
    environment = dict(os.environ)
    for name, value in settings:
        if value:
            text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
            environment[name.upper()] = text
    return environment


def run_cli(settings: Settings, *arguments: str) -> None:
    subprocess.run([CLI_PATH, *arguments], env=build_environment(settings), check=True)


class ServerProcess:
    """`fairplanner serve` on a free loopback port, as a context manager."""

    def __init__(self, settings: Settings, worker_count: int = 1) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self._settings = settings
        self._worker_count = worker_count

    def __enter__(self) -> Self:
        self._log_file = tempfile.NamedTemporaryFile("a")
        self._process = subprocess.Popen(
            self.build_command(),
            env=build_environment(self._settings),
            stdout=self._log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
        try:
            self.wait_for_startups(self._worker_count)
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *exception_info: object) -> None:
        if self._process.poll() is None:
            os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()
        self._log_file.close()

    def build_command(self) -> list[str]:
        return [str(CLI_PATH), "serve", f"--port={self.port}", f"--workers={self._worker_count}"]

    def read_log(self) -> str:
        return Path(self._log_file.name).read_text()

    def wait_for_startups(self, startup_count: int) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while True:
            log = self.read_log()
            if log.count("startup complete") >= startup_count and "Uvicorn running" in log:
                return
            if self._process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"The server did not start:\n{log}")
            time.sleep(0.05)

    def list_worker_pids(self) -> list[int]:
        return [
            int(pid) for pid in re.findall(r"Started server process \[(\d+)\]", self.read_log())
        ]
