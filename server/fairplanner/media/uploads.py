from fastapi import UploadFile

from fairplanner.core.errors import InvalidInputError, TooLargeError

# A route's body limit adds this to its file limit, for the multipart framing and other fields.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


async def read_upload(file: UploadFile, max_bytes: int) -> bytes:
    content = await file.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise TooLargeError(
            "body_too_large", f"The file is larger than the limit of {max_bytes // 2**20} MiB."
        )
    if not content:
        raise InvalidInputError("empty_file", "The file is empty.")
    return content
