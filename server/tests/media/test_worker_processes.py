import os
import subprocess
import sys

import pytest

from fairplanner.core.errors import InvalidInputError
from fairplanner.media.worker_processes import run_file_parser

PARSER_MODULES = [
    "fairplanner.exhibitors.importing.parsing",
    "fairplanner.floor_plans.coordinates",
    "fairplanner.floor_plans.plan_file",
    "fairplanner.media.images",
]


async def test_parser_that_exits_is_reported_as_an_unreadable_file():
    with pytest.raises(InvalidInputError, match="unreadable_file"):
        await run_file_parser(os._exit, 1)


def test_parsers_import_neither_the_web_framework_nor_the_orm():
    program = f"import sys, {', '.join(PARSER_MODULES)}; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"fastapi", "sqlalchemy"}.isdisjoint(module_names)
