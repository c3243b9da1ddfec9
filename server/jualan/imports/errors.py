"""Errors about the file as a whole."""

from jualan.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "import_file_too_large"


class TooManyRowsError(ApiError):
    status_code = 413
    code = "import_too_many_rows"


class FileNotUtf8Error(ApiError):
    status_code = 422
    code = "import_file_not_utf8"


class HeaderNotFoundError(ApiError):
    status_code = 422
    code = "import_header_not_found"


class NoProductsError(ApiError):
    status_code = 422
    code = "import_no_products"


class InvalidRowsError(ApiError):
    status_code = 422
    code = "import_invalid_rows"
