import ast
from graphlib import TopologicalSorter

from django.conf import settings

APP_DIRECTORIES = [path.parent for path in (settings.BASE_DIR / "apps").glob("*/__init__.py")]


def list_imported_names(directory):
    """Return the dotted names that the production code under `directory` imports."""
    names = set()
    for path in set(directory.rglob("*.py")) - set(directory.glob("tests/**/*.py")):
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import):
                names.update(alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                names.update(f"{node.module}.{alias.name}" for alias in node.names)
    return names


def list_imported_apps(directory):
    return {name.split(".")[1] for name in list_imported_names(directory) if name.startswith("apps.")} - {
        directory.name
    }


def test_apps_have_no_import_cycle():
    graph = {directory.name: list_imported_apps(directory) for directory in APP_DIRECTORIES}

    # static_order() raises CycleError, which names the cycle.
    order = list(TopologicalSorter(graph).static_order())

    assert order.index("core") < order.index("accounts") < order.index("learners") < order.index("schedules")


def test_production_code_imports_neither_dev_nor_test():
    names = set().union(*map(list_imported_names, [*APP_DIRECTORIES, settings.BASE_DIR / "config"]))

    assert {name for name in names if name.split(".")[0] in ("benchmark", "dev", "test")} == set()
