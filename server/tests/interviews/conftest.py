import pytest

from tests.support.interview_calls import InterviewCalls


@pytest.fixture
def calls(client, fair):
    return InterviewCalls(client, fair)


@pytest.fixture
async def offer(calls, recruiter, exhibitor, seeker):
    """A stored offer for the first slot."""
    return await calls.book_offer(recruiter, exhibitor, seeker)


@pytest.fixture
async def colleague(factory, exhibitor):
    return await factory.create_recruiter(exhibitor, display_name="Priya Nair")


@pytest.fixture
async def other_exhibitor(factory, fair):
    return await factory.create_exhibitor(fair, name="Birch Hollow Academy")


@pytest.fixture
async def other_recruiter(factory, other_exhibitor):
    return await factory.create_recruiter(other_exhibitor, display_name="Lee Park")
