from types import ModuleType

from werkzeug.utils import find_modules, import_string


def import_package_modules(package_name: str) -> list[ModuleType]:
    """Import and return every module below `package_name`, in alphabetical order."""
    return [import_string(module_name) for module_name in find_modules(package_name, recursive=True)]
