from apiflask.fields import UploadFile

from ataba.domain.spreadsheets import SpreadsheetFormat
from ataba.schemas.base import RequestModel


class FileUpload(RequestModel):
    file: UploadFile


class SpreadsheetQuery(RequestModel):
    format: SpreadsheetFormat = SpreadsheetFormat.XLSX
