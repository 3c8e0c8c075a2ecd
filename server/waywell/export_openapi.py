"""Writes openapi.json. It needs no settings and opens no database connection."""

import json
import secrets
from pathlib import Path

from waywell import create_app
from waywell.config import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = create_app(Settings(database_url="postgresql://", secret_key=secrets.token_hex()))
    OPENAPI_PATH.write_text(json.dumps(app.spec, indent=2, sort_keys=True) + "\n")
