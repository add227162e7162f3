import re


def read_code(outbox, channel="sms"):
    return re.search(r"\d{6}", outbox.list_entries(channel)[-1].body).group()


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
