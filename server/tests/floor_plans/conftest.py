import pytest

from tests.support.files import build_pdf_document


@pytest.fixture
def document():
    return build_pdf_document()
