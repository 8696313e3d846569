from ataba.domain.catalog_import.enums import ImportField, RefusalCause


class RowError(Exception):
    """Refuses one row. `number` is the limit that was exceeded, or the number of the row that it repeats."""

    def __init__(self, cause: RefusalCause, field: ImportField | None, number: int | None = None) -> None:
        super().__init__(f"cause={cause}, field={field}")
        self.cause = cause
        self.field = field
        self.number = number
