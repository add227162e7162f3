from datetime import UTC, datetime

from dormer.listings.feed import RejectedRow
from dormer.listings.files import parsing
from dormer.listings.files.file_feed import prepare_file_rows, read_file_rows


def test_processes_give_the_same_rows_in_the_same_order(tmp_path, monkeypatch):
    monkeypatch.setattr(parsing, "SERIAL_ROW_COUNT", 2)
    monkeypatch.setattr(parsing, "CHUNK_SIZE", 2)
    prices = [400_000, 410_000, 420_000, "ask", *range(430_000, 500_000, 10_000)]
    lines = [f"S{index},house,{index} Oak St,60614,{price}" for index, price in enumerate(prices)]
    path = tmp_path / "listings.csv"
    path.write_text("\n".join(["id,type,address,zip,price", *lines]))
    now = datetime(2026, 1, 1, tzinfo=UTC)

    rows = list(prepare_file_rows(path, now, process_count=1))

    assert rows == parsing.prepare_chunk(read_file_rows(path), now)
    assert [index for index, row in enumerate(rows) if isinstance(row, RejectedRow)] == [3]
