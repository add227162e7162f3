"""Draws an approval letter from an invented lender."""

import base64
import textwrap
from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

PAGE_SIZE = (1275, 1650)
MARGIN = 120
INK_COLOR = "#1F2937"
BRAND_COLOR = "#14532D"


def draw_sample_letter(buyer_name: str, lender: str, amount: int, expires_on: date) -> str:
    """Return the letter as the base64 text of a JPEG."""
    page = Image.new("RGB", PAGE_SIZE, "#FDFCF8")
    canvas = ImageDraw.Draw(page)

    def draw_text(
        y: int, text: str, size: int = 32, color: str = INK_COLOR, x: int = MARGIN
    ) -> None:
        font = ImageFont.load_default(size)
        canvas.multiline_text((x, y), textwrap.fill(text, 68), color, font, spacing=16)

    canvas.rectangle((0, 0, PAGE_SIZE[0], 220), BRAND_COLOR)
    draw_text(70, lender, size=60, color="white")
    draw_text(148, "Home lending", size=28, color="#BBF7D0")
    draw_text(300, "Mortgage pre-approval", size=52)
    draw_text(410, f"Dear {buyer_name},")
    draw_text(
        480,
        "We have reviewed your credit, income and assets, and are pleased to pre-approve you for "
        "the purchase of a home on the terms below.",
    )
    canvas.rounded_rectangle((MARGIN, 660, PAGE_SIZE[0] - MARGIN, 980), 20, "#EEF4EE")
    terms = {
        "Approved amount": f"${amount:,}",
        "Loan program": "30-year fixed",
        "Valid through": f"{expires_on:%B} {expires_on.day}, {expires_on.year}",
    }
    for index, (label, value) in enumerate(terms.items()):
        draw_text(710 + index * 90, label, x=MARGIN + 40)
        draw_text(704 + index * 90, value, size=42, color=BRAND_COLOR, x=640)
    draw_text(
        1050,
        "Final approval depends on a satisfactory appraisal, clear title and no material change "
        "in your finances. This letter is not a commitment to lend.",
    )
    draw_text(1280, "Sincerely,")
    draw_text(1340, "Jordan Avery, Senior Loan Officer")
    draw_text(1530, "Sample document. The lender and the people are invented.", 24, "#6B7280")

    output = BytesIO()
    page.save(output, "JPEG", quality=85)
    return base64.b64encode(output.getvalue()).decode()
