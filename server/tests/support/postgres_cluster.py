import os
import shutil
import subprocess
import tempfile
from pathlib import Path

from tests.support.mail_sink import find_free_port

# initdb and postgres refuse to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_binary_directory():
    """Debian and Ubuntu keep PostgreSQL's server programs off PATH."""
    initdb_path = shutil.which("initdb") or max(
        Path("/usr/lib/postgresql").glob("*/bin/initdb"), default=None
    )
    if initdb_path is None:
        raise RuntimeError("The fault tests need PostgreSQL's initdb on PATH")
    return Path(initdb_path).resolve().parent


class PostgresCluster:
    """A PostgreSQL server that a test may stop, as a context manager."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"

    def __enter__(self):
        self._directory = Path(tempfile.mkdtemp(prefix="fairplanner-postgres-"))
        if CLUSTER_USER:
            shutil.chown(self._directory, CLUSTER_USER)
        self._run_program(
            "initdb",
            "--username=postgres",
            "--auth=trust",
            "--no-sync",
            "--locale=C",
            "--encoding=UTF8",
        )
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.crash()
        shutil.rmtree(self._directory)

    def start(self):
        options = f"-p {self._port} -h 127.0.0.1 -k ''"
        self._run_program("pg_ctl", "start", "--wait", "--log=postgres.log", f"--options={options}")

    def crash(self):
        """Stop with no checkpoint, so that the next start has to replay the write-ahead log."""
        self._run_program("pg_ctl", "stop", "--wait", "--mode=immediate")

    def create_backup(self):
        self._run_program("pg_dump", "--format=custom", "--file=backup.dump", self.url)

    def restore_backup(self):
        self._run_program(
            "pg_restore", "--clean", "--single-transaction", f"--dbname={self.url}", "backup.dump"
        )

    def _run_program(self, name, *arguments):
        subprocess.run(
            [find_binary_directory() / name, *arguments],
            cwd=self._directory,
            env={"PGDATA": str(self._directory / "data"), "LC_ALL": "C"},
            user=CLUSTER_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )
