"""Text and options of the interactive API page, which is the organizers' back office."""

API_DESCRIPTION = """\
To publish a fair, choose **Authorize**, paste the admin token under **AdminToken**, and work
through the numbered sections. Open a call, fill it in and choose **Execute**; the answer appears
below it under **Server response**.

1. **Create Fair**, and copy the `id` from the answer. The other calls ask for it as `fair_id`.
2. **Import Exhibitors** from a spreadsheet.
3. **Upload Floor Plan**, and check it with **Preview Floor Plan**.
4. **Update Fair** with `{"published": true}`.
"""

SWAGGER_UI_PARAMETERS = {
    "tryItOutEnabled": True,
    "defaultModelsExpandDepth": -1,
    "showCommonExtensions": False,
    # Highlighting the report of a large import freezes the browser tab.
    "syntaxHighlight": False,
}
