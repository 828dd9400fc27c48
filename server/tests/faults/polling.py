import asyncio

import httpx

TIMEOUT_SECONDS = 60
INTERVAL_SECONDS = 0.05


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(INTERVAL_SECONDS)


async def send_with_retry(send_request):
    """Retry after a 503 or a connection error, as the app does. Any other failure raises."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            try:
                response = await send_request()
            except httpx.TransportError:
                pass
            else:
                if response.status_code != 503:
                    return response.raise_for_status()
            await asyncio.sleep(INTERVAL_SECONDS)
