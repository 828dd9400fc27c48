"""The interactive API page."""

import json

from fastapi import FastAPI
from swagger_ui import api_doc

API_DESCRIPTION = """\
The back office at `/organizer` does all of this without ids or JSON.

To publish a fair from here, choose **Authorize**, paste the admin token under **AdminToken**, and
work through the numbered sections. Open a call, fill it in and choose **Execute**; the answer
appears below it under **Server response**.

1. **Create Fair**, and copy the `id` from the answer. The other calls ask for it as `fair_id`.
2. **Import Exhibitors** from a spreadsheet.
3. **Upload Floor Plan**, and check it with **Preview Floor Plan**.
4. **Update Fair** with `{"published": true}`.
"""

_SWAGGER_UI_PARAMETERS = {
    "layout": "BaseLayout",
    "tryItOutEnabled": True,
    "defaultModelsExpandDepth": -1,
    # Highlighting the report of a large import freezes the browser tab.
    "syntaxHighlight": False,
}


def add_api_page(app: FastAPI) -> None:
    """Serve Swagger UI with its assets. FastAPI's own page loads them from a CDN."""
    api_doc(
        app,
        app_type="starlette",
        title=app.title,
        url_prefix="/docs",
        # Appended to url_prefix.
        config_rel_url=f"/..{app.openapi_url}",
        parameters={name: json.dumps(value) for name, value in _SWAGGER_UI_PARAMETERS.items()},
    )
