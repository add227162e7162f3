from flask import Response

from dormer.core.after_commit import run_after_response
from dormer.core.database import db


def run_request(app, callback, end_transaction):
    """Return the unclosed response of a request that registers `callback`."""
    with app.test_request_context():
        app.preprocess_request()
        run_after_response(callback)
        end_transaction()
        return app.process_response(Response())


def test_a_request_runs_the_callback_only_once_its_response_is_closed(app):
    calls = []
    response = run_request(app, lambda: calls.append("callback"), db.session.commit)
    calls.append("sent")

    response.close()

    assert calls == ["sent", "callback"]


def test_a_rollback_discards_the_callback(app):
    calls = []
    response = run_request(app, lambda: calls.append("callback"), db.session.rollback)

    response.close()

    assert calls == []


def test_outside_a_request_the_commit_runs_the_callback(app):
    calls = []
    run_after_response(lambda: calls.append("callback"))

    db.session.commit()

    assert calls == ["callback"]
