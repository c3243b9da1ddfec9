import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from jualan.media.images import MAX_IMAGE_BYTES, MAX_IMAGE_SIDE
from jualan.media.storage import get_media_directory
from tests.support.factories import create_order, get_error, get_order, read_json
from tests.support.images import build_image, download_image, post_proof

ROTATE_CLOCKWISE = 6


@pytest.fixture
def order(owner):
    return create_order(owner)


def upload_and_download(account, order, content):
    return download_image(account, read_json(post_proof(account, order, content))["photoUrl"])


def test_proof_is_visible_to_another_member(owner, staff, order):
    proof = read_json(post_proof(staff, order))

    [stored_proof] = get_order(owner, order)["proofs"]
    assert (stored_proof["id"], stored_proof["byName"]) == (proof["id"], "Test Staff")
    assert download_image(owner, stored_proof["photoUrl"]).size == (64, 48)


def test_location_is_stripped(owner, order):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (3.0, 9.0, 28.0)}

    proof = read_json(post_proof(owner, order, build_image(exif=exif, xmp=b"GPSLatitude")))

    for key in ("photoUrl", "thumbnailUrl"):
        assert {"exif", "xmp"}.isdisjoint(download_image(owner, proof[key]).info)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_stored_upright(owner, order, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    image = Image.new("RGB", (64, 48), "black")
    image.paste("white", (0, 0, 16, 16))
    file = BytesIO()
    image.save(file, "JPEG", exif=exif)
    expected_image = ImageOps.exif_transpose(Image.open(file))

    stored_image = upload_and_download(owner, order, file.getvalue())

    assert stored_image.size == expected_image.size
    assert stored_image.getbbox() == expected_image.getbbox()


def test_photo_with_mistyped_exif_tag_is_stored_upright(owner, order):
    short_type, ascii_type = 3, 2
    tags = struct.pack("<HHII", ExifTags.Base.Orientation, short_type, 1, ROTATE_CLOCKWISE)
    tags += struct.pack("<HHI4s", ExifTags.Base.XResolution, ascii_type, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + tags + bytes(4)

    assert upload_and_download(owner, order, build_image((64, 48), exif=exif)).size == (48, 64)


def test_transparency_becomes_white(owner, order):
    content = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert upload_and_download(owner, order, content).getpixel((0, 0)) == (255, 255, 255)


def test_photo_at_both_limits_is_accepted(owner, order):
    content = build_image((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE)).ljust(MAX_IMAGE_BYTES, b"\0")

    assert post_proof(owner, order, content).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (build_image((MAX_IMAGE_SIDE + 1, 1)), (413, "image_too_large")),
        (build_image().ljust(MAX_IMAGE_BYTES + 1, b"\0"), (413, "image_too_large")),
        (build_image((800, 800))[:2000], (422, "invalid_image")),
        (b"<svg></svg>", (422, "invalid_image")),
        (b"", (422, "invalid_image")),
    ],
    ids=["too wide", "too many bytes", "truncated", "not an image", "empty"],
)
def test_invalid_file_is_refused(owner, order, content, expected_error):
    assert get_error(post_proof(owner, order, content)) == expected_error
    assert get_order(owner, order)["proofs"] == []


def test_repeated_upload_stores_one_photo(owner, order):
    proof = read_json(post_proof(owner, order))

    repeated_proof = read_json(post_proof(owner, order, id=proof["id"]))

    assert repeated_proof == proof
    file_names = {path.name for path in get_media_directory(owner.business_id).iterdir()}
    assert {f"/media/{name}" for name in file_names} == {proof["photoUrl"], proof["thumbnailUrl"]}


def test_repeated_upload_does_not_restore_deleted_proof(owner, order):
    proof = read_json(post_proof(owner, order))
    read_json(owner.delete(f"/orders/{order['id']}/proofs/{proof['id']}"))

    result = read_json(post_proof(owner, order, id=proof["id"]))

    assert result["order"]["proofs"] == []
    assert list(get_media_directory(owner.business_id).iterdir()) == []


def test_photo_is_served_only_to_members(client, owner, other_owner, order):
    url = read_json(post_proof(owner, order))["photoUrl"]

    assert (client.get(url).status_code, other_owner.get(url).status_code) == (401, 404)


def test_other_business_cannot_add_or_delete_proof(owner, other_owner, order):
    proof = read_json(post_proof(owner, order))

    responses = [
        post_proof(other_owner, order),
        other_owner.delete(f"/orders/{order['id']}/proofs/{proof['id']}"),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}
