import errno
from pathlib import Path

import pytest

from tests.support.files import build_image


@pytest.fixture
def full_directory(settings, tmp_path, monkeypatch):
    def write_to_full_disk(path, content):
        path.touch()
        raise OSError(errno.ENOSPC, "No space left on device")

    settings.upload_directory = tmp_path
    monkeypatch.setattr(Path, "write_bytes", write_to_full_disk)
    return tmp_path


async def put_logo(admin_client, exhibitor):
    path = f"/admin/exhibitors/{exhibitor.id}/logo"
    return await admin_client.put(path, files={"file": build_image()})


async def test_full_upload_directory_is_reported(admin_client, exhibitor, full_directory):
    response = await put_logo(admin_client, exhibitor)

    assert (response.status_code, response.json()["errorCode"]) == (503, "storage_full")


async def test_failed_write_leaves_no_file(admin_client, exhibitor, full_directory):
    await put_logo(admin_client, exhibitor)

    assert list(full_directory.iterdir()) == []
