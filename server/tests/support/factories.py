from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from fairplanner.auth.tokens import create_token
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.memberships.models import Membership
from fairplanner.sync.revisions import increment_revision
from fairplanner.users.models import SeekerProfile, User, UserRole
from fairplanner.users.profile_codes import PROFILE_CODE_LENGTH, generate_code

BASE_TIMESTAMP = datetime(2025, 4, 12, 15, 0, tzinfo=UTC)
ONE_HOUR = timedelta(hours=1)


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    headers: dict[str, str]
    profile_code: str | None = None


class Factory:
    """Creates committed rows directly in the database."""

    def __init__(self, database, settings):
        self._database = database
        self._settings = settings

    async def save(self, *rows):
        async with self._database.create_session() as session:
            session.add_all(rows)
            await session.commit()

    async def save_fair_content(self, fair, *rows):
        """Insert or update `rows` under the fair's next revision."""
        async with self._database.create_session() as session:
            revision = await increment_revision(session, fair.id)
            for row in rows:
                row.revision = revision
            session.add_all(rows)
            await session.commit()

    async def create_fair(self, **overrides):
        starts_at = datetime.now(UTC) + timedelta(days=7)
        defaults = {
            "name": "Spring Teacher Fair",
            "starts_at": starts_at,
            "ends_at": starts_at + 6 * ONE_HOUR,
            "time_zone": "America/Chicago",
            "venue": "Convention Center",
            "city": "Austin",
            "published": True,
        }
        fair = Fair(**defaults | overrides)
        await self.save_fair_content(fair, fair)
        return fair

    async def create_exhibitor(self, fair, **overrides):
        exhibitor = Exhibitor(**{"fair_id": fair.id, "name": "Cedar Ridge ISD"} | overrides)
        await self.save_fair_content(fair, exhibitor)
        return exhibitor

    async def create_user(self, **overrides):
        user = User(**{"email": f"{uuid4().hex}@example.org"} | overrides)
        await self.save(user)
        return Account(user.id, user.email, build_headers(create_token(self._settings, user)))

    async def create_seeker(self, profile=None, **overrides):
        defaults = {"role": UserRole.SEEKER, "display_name": "Maya Chen"}
        account = await self.create_user(**defaults | overrides)
        values = {"profile_code": generate_code(PROFILE_CODE_LENGTH)} | (profile or {})
        await self.save(SeekerProfile(user_id=account.id, **values))
        return Account(account.id, account.email, account.headers, values["profile_code"])

    async def create_recruiter(self, exhibitor, **overrides):
        defaults = {"role": UserRole.RECRUITER, "display_name": "Dana Ortiz"}
        account = await self.create_user(**defaults | overrides)
        await self.save(
            Membership(user_id=account.id, exhibitor_id=exhibitor.id, fair_id=exhibitor.fair_id)
        )
        return account
