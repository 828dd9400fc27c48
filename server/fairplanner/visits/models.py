from fairplanner.user_records.models import UserRecord


class Visit(UserRecord, table=True):
    is_visited: bool
    is_followed_up: bool
