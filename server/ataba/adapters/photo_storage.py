from pathlib import Path


class DiskPhotoStorage:
    """Stores photo files below `directory`, in subdirectories named by the first two characters."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory.resolve()

    def get_path(self, file_name: str) -> Path:
        return self.directory / file_name[:2] / file_name

    def save_file(self, file_name: str, content: bytes) -> None:
        path = self.get_path(file_name)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def delete_file(self, file_name: str) -> None:
        self.get_path(file_name).unlink(missing_ok=True)
