"""A PostgreSQL cluster that belongs to the test run, so that it can be stopped."""

import os
import shutil
import subprocess
from pathlib import Path

from tests.smtp import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(directory) / name


class Cluster:
    def __init__(self, directory):
        self.directory = Path(directory)
        self.port = find_free_port()
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        self.run_program("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8")

    def get_url(self, database_name):
        return f"postgresql://postgres@127.0.0.1:{self.port}/{database_name}"

    def start(self):
        options = f"-p {self.port} -h 127.0.0.1 -k {self.directory}"
        self.run_program("pg_ctl", "start", "--wait", "--log=server.log", "--options", options)

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--wait", "--mode=immediate")

    def run_program(self, name, *arguments):
        subprocess.run(
            [find_postgres_program(name), *arguments, "--pgdata", self.directory / "data"],
            check=True,
            cwd=self.directory,
            user=CLUSTER_USER,
            timeout=120,
        )
