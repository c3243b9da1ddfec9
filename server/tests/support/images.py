from io import BytesIO

from PIL import Image

from jualan.periods import get_current_time
from tests.support.factories import generate_id


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", color="red", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_files(content=None):
    return {"file": ("photo.jpg", build_image() if content is None else content, "image/jpeg")}


def post_proof(account, order, content=None, **overrides):
    form = {"id": generate_id(), "takenAt": get_current_time().isoformat(), **overrides}
    return account.post(f"/orders/{order['id']}/proofs", data=form, files=build_files(content))


def download_image(account, url):
    return Image.open(BytesIO(account.get(url).raise_for_status().content))
