from flask import Response

from dormer.core.after_commit import run_after_response
from dormer.core.database import db


def test_a_request_runs_the_callback_only_once_its_response_is_closed(app):
    calls = []
    with app.test_request_context():
        app.preprocess_request()
        run_after_response(lambda: calls.append("callback"))
        db.session.commit()
        response = app.process_response(Response())
    calls.append("sent")

    response.close()

    assert calls == ["sent", "callback"]


def test_a_rollback_discards_the_callback(app):
    calls = []
    with app.test_request_context():
        app.preprocess_request()
        run_after_response(lambda: calls.append("callback"))
        db.session.rollback()
        response = app.process_response(Response())

    response.close()

    assert calls == []


def test_outside_a_request_the_commit_runs_the_callback(app):
    calls = []
    run_after_response(lambda: calls.append("callback"))

    db.session.commit()

    assert calls == ["callback"]
