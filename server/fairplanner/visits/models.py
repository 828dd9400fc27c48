from fairplanner.sync.models import FieldTimestamped
from fairplanner.user_records.models import UserRecord


class Visit(UserRecord, FieldTimestamped, table=True):
    is_visited: bool = False
    is_followed_up: bool = False
    is_top_choice: bool = False
    stop_number: int = 0
