from contextlib import contextmanager

from sqlalchemy import event

from dormer.accounts.sessions import create_session, encode_token
from dormer.core.database import db
from dormer.core.routing import API_PREFIX


@contextmanager
def record_queries():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


def issue_token(user):
    token = encode_token(create_session(user))
    db.session.commit()
    return token


class ApiClient:
    """Calls the API with a real token. Each request has its own database session."""

    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def request(self, method, path, json=None, *, query=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        with self.app.app_context():
            return self.app.test_client().open(
                API_PREFIX + path,
                method=method,
                json=json,
                query_string=query,
                headers=authorization | (headers or {}),
                # Closes the response as a server does, which sends its events and tasks.
                buffered=True,
                **options,
            )

    def _request_and_refresh(self, method, path, json=None, **options):
        db.session.commit()
        with record_queries() as statements:
            response = self.request(method, path, json, **options)
        response.query_count = len(statements)
        db.session.expire_all()
        return response

    def get(self, path, **options):
        return self._request_and_refresh("GET", path, **options)

    def post(self, path, json=None, **options):
        return self._request_and_refresh("POST", path, json, **options)

    def put(self, path, json=None, **options):
        return self._request_and_refresh("PUT", path, json, **options)

    def patch(self, path, json=None, **options):
        return self._request_and_refresh("PATCH", path, json, **options)

    def delete(self, path, json=None, **options):
        return self._request_and_refresh("DELETE", path, json, **options)
