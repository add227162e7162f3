import pytest

from dormer.accounts.models import Role
from dormer.core.pagination import PageQuery
from dormer.messages import reports
from tests.accounts.factories import UserFactory


@pytest.fixture
def send_report(buyer_client, thread_path):
    return lambda **body: buyer_client.post(f"{thread_path}/reports", {"reason": "scam"} | body)


def test_reported_message_reaches_the_queue_with_its_text(
    agent, agent_client, send_text, send_report
):
    message_id = send_text(agent_client, "Wire the deposit today").json["id"]

    send_report(messageId=message_id, note="Sounds wrong")

    [report] = reports.list_open_reports(PageQuery()).items
    assert report.reported_user.id == agent.id
    assert (report.message_text, report.note) == ("Wire the deposit today", "Sounds wrong")


def test_report_without_a_message_is_about_the_user(agent, send_report):
    send_report()

    [report] = reports.list_open_reports(PageQuery()).items
    assert (report.reported_user.id, report.message_text) == (agent.id, None)


def test_own_message_cannot_be_reported(buyer_client, send_text, send_report):
    response = send_report(messageId=send_text(buyer_client, "Mine").json["id"])

    assert response.json["code"] == "message_not_found"


def test_repeated_report_alerts_the_operator_once(sign_in, send_report):
    operator_client = sign_in(UserFactory(role=Role.OPERATOR))

    send_report()
    send_report()

    assert operator_client.get("/notifications").json["unreadCount"] == 1


def test_resolved_report_leaves_the_queue(send_report):
    send_report()

    reports.resolve_report(reports.list_open_reports(PageQuery()).items[0].id)

    assert reports.count_open_reports() == 0


def test_reporting_is_rate_limited(send_report, monkeypatch):
    monkeypatch.setattr(reports, "REPORT_RATE_LIMIT", "1/hour")

    assert [send_report().status_code for _ in range(2)] == [204, 429]
