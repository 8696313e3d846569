from urllib.parse import quote

from tests.uploads import post_file


def test_percent_encoded_file_name_is_decoded(store_client):
    file_name = "قائمة الأسعار.csv"

    response = post_file(store_client, "/my-store/imports", b"name,price\nTea,5", quote(file_name))

    assert response.json["fileName"] == file_name
