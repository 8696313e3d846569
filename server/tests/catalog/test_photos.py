from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ataba.domain.clock import get_current_time
from tests.factories.core import ItemFactory, StoreFactory
from tests.uploads import post_file


def build_image_file(size=(2000, 1000), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.fixture
def upload_photo(store_client):
    return lambda content: post_file(store_client, "/photos", content).json


def download_image(client, url):
    return Image.open(BytesIO(client.get(url, buffered=True).data))


@pytest.mark.parametrize(("size", "expected_pixels"), [("list", (640, 320)), ("detail", (1400, 700))])
def test_photo_is_resized(client, upload_photo, size, expected_pixels):
    photo = upload_photo(build_image_file())

    assert download_image(client, f"{photo['url']}?size={size}").size == expected_pixels


def test_photo_is_turned_upright(client, upload_photo):
    photo = upload_photo(build_image_file(exif=build_exif(ExifTags.Base.Orientation, 6)))

    assert download_image(client, photo["url"]).size == (320, 640)


def test_photo_loses_its_metadata(client, upload_photo):
    photo = upload_photo(build_image_file(exif=build_exif(ExifTags.Base.Artist, "Mona")))

    assert dict(download_image(client, photo["url"]).getexif()) == {}


def test_photo_is_cached_for_a_year(client, upload_photo):
    cache_control = client.get(upload_photo(build_image_file())["url"], buffered=True).cache_control

    assert (cache_control.max_age, cache_control.immutable) == (365 * 24 * 3600, True)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", build_image_file()[:2000], build_image_file(image_format="TIFF", size=(10, 10))],
    ids=["text", "truncated", "unsupported_format"],
)
def test_unreadable_photo_is_refused(upload_photo, content):
    assert upload_photo(content)["code"] == "photo_unreadable"


def test_photo_over_15_megabytes_is_refused(upload_photo):
    assert upload_photo(bytes(16 * 1024 * 1024))["code"] == "photo_too_large"


def test_photo_over_50_megapixels_is_refused(upload_photo):
    assert upload_photo(build_image_file((8000, 7000), "PNG", mode="1"))["code"] == "photo_too_large"


def test_null_photo_id_removes_the_cover(store_client, upload_photo):
    store_client.patch("/my-store", json={"photoId": upload_photo(build_image_file())["id"]})

    assert store_client.patch("/my-store", json={"photoId": None}).json["photoUrl"] is None


def test_photo_of_another_operator_cannot_be_used(create_client, upload_photo):
    photo = upload_photo(build_image_file())

    response = create_client(StoreFactory().owner_id).patch("/my-store", json={"photoId": photo["id"]})

    assert list(response.json["details"]["fields"]) == ["photoId"]


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (25, 404)])
def test_unused_photo_expires_after_a_day(
    client, upload_photo, run_task, time_machine, age_hours, expected_status
):
    photo = upload_photo(build_image_file())
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    run_task("catalog.delete_unused_photos")

    assert client.get(photo["url"], buffered=True).status_code == expected_status


@pytest.mark.parametrize("owner_factory", [StoreFactory, ItemFactory])
def test_photo_in_use_does_not_expire(client, upload_photo, run_task, time_machine, owner_factory):
    photo = upload_photo(build_image_file())
    owner_factory(photo_id=photo["id"])
    time_machine.move_to(get_current_time() + timedelta(days=2))

    run_task("catalog.delete_unused_photos")

    assert client.get(photo["url"], buffered=True).status_code == 200


def test_photo_expires_after_its_store_removes_it(client, store_client, upload_photo, run_task, time_machine):
    photo = upload_photo(build_image_file())
    store_client.patch("/my-store", json={"photoId": photo["id"]})
    time_machine.move_to(get_current_time() + timedelta(days=2))
    run_task("catalog.delete_unused_photos")

    store_client.patch("/my-store", json={"photoId": None})
    run_task("catalog.delete_unused_photos")

    assert client.get(photo["url"], buffered=True).status_code == 404


def test_photo_expires_after_its_item_is_deleted(
    client, store, store_client, upload_photo, run_task, time_machine
):
    photo = upload_photo(build_image_file())
    item = ItemFactory(store=store, photo_id=photo["id"])
    time_machine.move_to(get_current_time() + timedelta(days=2))
    run_task("catalog.delete_unused_photos")

    store_client.delete(f"/my-store/items/{item.id}")
    run_task("catalog.delete_unused_photos")

    assert client.get(photo["url"], buffered=True).status_code == 404
