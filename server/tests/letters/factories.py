import base64
from datetime import date
from io import BytesIO

import factory
from PIL import Image

from dormer.core.services import get_now
from dormer.letters.models import ApprovalLetter, LetterState
from tests.accounts.factories import UserFactory
from tests.factories import ModelFactory


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return base64.b64encode(output.getvalue()).decode()


def build_image_data(color="white"):
    return encode_image(Image.new("RGB", (60, 80), color))


def build_letter_body(**values):
    return {
        "imageData": build_image_data(),
        "lender": "Lakeshore Bank",
        "amount": 500_000,
        "expiresOn": "2027-06-30",
    } | values


class ApprovalLetterFactory(ModelFactory):
    class Meta:
        model = ApprovalLetter

    buyer_id = factory.LazyFunction(lambda: UserFactory().id)
    image = factory.LazyFunction(lambda: base64.b64decode(build_image_data()))
    lender = "Lakeshore Bank"
    amount = 500_000
    expires_on = date(2027, 6, 30)
    uploaded_at = factory.LazyFunction(get_now)
    review_state = LetterState.UPLOADED
