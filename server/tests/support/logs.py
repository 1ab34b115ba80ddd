import json
import logging

import pytest
import structlog


@pytest.fixture
def read_log(capsys):
    """Returns the entries logged so far, and restores the logging configuration afterwards."""
    previous_configuration = structlog.get_config()
    previous_handlers = logging.root.handlers[:]

    def read():
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    yield read
    structlog.configure(**previous_configuration)
    logging.root.handlers = previous_handlers
