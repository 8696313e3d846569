from io import BytesIO

from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart


def post_file(client, path, content, file_name="upload"):
    # Given a large file, the test client itself would spool it to a temporary file that it never closes.
    boundary, body = encode_multipart({"file": FileStorage(BytesIO(content), file_name)})
    return client.post(path, data=body, content_type=f"multipart/form-data; boundary={boundary}")
