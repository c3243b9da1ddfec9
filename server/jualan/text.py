import re
import unicodedata

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def clean_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text).strip()


def fold_text(text: str) -> str:
    """Remove case and accents for search. The app's `foldText` gives the same result."""
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).lower()
