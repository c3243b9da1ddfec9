"""Validation and re-encoding of uploaded images. Re-encoding drops EXIF, including location."""

from io import BytesIO

from fastapi import UploadFile
from PIL import ExifTags, Image

from jualan.errors import ApiError

MAX_IMAGE_BYTES = 1024 * 1024
MAX_IMAGE_SIDE = 1600
THUMBNAIL_SIDE = 360
JPEG_QUALITY = 82

# `ImageOps.exif_transpose` also rewrites the other EXIF tags, and raises on a mistyped one.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"

    def __init__(self) -> None:
        super().__init__(
            f"file exceeds {MAX_IMAGE_BYTES} bytes, or {MAX_IMAGE_SIDE} pixels in width or height."
        )


def rotate_upright(image: Image.Image) -> Image.Image:
    method = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if method is None else image.transpose(method)


def remove_transparency(image: Image.Image) -> Image.Image:
    """Return only the pixels, in RGB and over white."""
    opaque_image = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        opaque_image.paste(image, mask=image)
    else:
        opaque_image.paste(image)
    return opaque_image


def read_image(upload: UploadFile) -> Image.Image:
    """Return the upload as an upright RGB image. The limits are checked before decoding."""
    if (upload.size or 0) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError
    try:
        image = Image.open(upload.file, formats=["JPEG", "PNG", "WEBP"])
        if max(image.size) > MAX_IMAGE_SIDE:
            raise ImageTooLargeError
        return remove_transparency(rotate_upright(image))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("file is not a JPEG, PNG or WebP image.") from error


def encode_photo(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE), reducing_gap=1)
    return encode_photo(thumbnail)


def encode_lossless_image(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
