from tests.support.accounts import create_account
from tests.support.factories import generate_id, get_error, read_json
from tests.support.images import build_files, build_image, download_image


def post_business(account, business_id):
    business = {"id": str(business_id), "name": "Kedai Baru", "defaultCountry": "MY"}
    return account.post("/businesses", json=business)


def test_repeated_creation_returns_the_business(owner):
    assert read_json(post_business(owner, owner.business_id))["name"] == "Kedai Demo"


def test_member_cannot_create_second_business(owner):
    assert get_error(post_business(owner, generate_id())) == (409, "already_member")


def test_id_of_another_business_is_refused(client, owner):
    response = post_business(create_account(client), owner.business_id)

    assert get_error(response) == (422, "invalid_request")


def test_user_without_business_is_told_so(client):
    assert get_error(create_account(client).get("/orders")) == (403, "no_business")


def test_null_clears_only_optional_fields(owner):
    owner.patch("/business", json={"phone": "03-2141 0000", "address": "Ipoh"})

    business = read_json(owner.patch("/business", json={"name": None, "phone": None}))

    assert (business["name"], business["phone"], business["address"]) == (
        "Kedai Demo",
        None,
        "Ipoh",
    )


def test_staff_cannot_change_settings(staff):
    responses = [
        staff.patch("/business", json={"name": "Changed"}),
        staff.put("/business/payment-qr", files=build_files()),
        staff.delete("/business/payment-qr"),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}


def test_payment_qr_is_stored_without_loss(owner, staff):
    files = build_files(build_image(image_format="PNG", color=(237, 46, 103)))

    business = read_json(owner.put("/business/payment-qr", files=files))

    image = download_image(staff, business["paymentQrUrl"])
    assert (image.format, image.getpixel((0, 0))) == ("PNG", (237, 46, 103))


def test_invalid_file_keeps_payment_qr(owner):
    url = read_json(owner.put("/business/payment-qr", files=build_files()))["paymentQrUrl"]

    response = owner.put("/business/payment-qr", files=build_files(b"text"))

    assert get_error(response) == (422, "invalid_image")
    assert owner.get(url).status_code == 200


def test_deleted_payment_qr_is_not_served(owner):
    url = read_json(owner.put("/business/payment-qr", files=build_files()))["paymentQrUrl"]

    assert read_json(owner.delete("/business/payment-qr"))["paymentQrUrl"] is None
    assert owner.get(url).status_code == 404
