from io import BytesIO

from PIL import Image


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", color="red", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_files(content=None):
    return {"file": ("photo.jpg", build_image() if content is None else content, "image/jpeg")}


def download_image(account, url):
    return Image.open(BytesIO(account.get(url).raise_for_status().content))
