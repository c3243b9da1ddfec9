from pathlib import Path

import jualan.mail.settings  # noqa: F401  Only the worker imports this module.
from jualan.config import EnvironmentSettings

GUIDE_PATH = Path(__file__).parents[2] / "docs" / "deployment.md"


def test_guide_lists_every_setting():
    guide = GUIDE_PATH.read_text()
    names = [
        name.upper()
        for model in EnvironmentSettings.__subclasses__()
        for name in model.model_fields
    ]

    assert {"DATABASE_URL", "SHOPEE_API_URL"} <= set(names)
    assert [name for name in names if f"`{name}`" not in guide] == []
