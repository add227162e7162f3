from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 10, 15, 0, tzinfo=UTC)

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
