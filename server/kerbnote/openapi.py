"""Writes `openapi.json` in the current directory."""

import json
from pathlib import Path

from kerbnote.app import create_api

if __name__ == "__main__":
    Path("openapi.json").write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
