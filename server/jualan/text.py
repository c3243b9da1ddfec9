import re
import unicodedata

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
# JavaScript's whitespace. Python's includes control characters, and stripping those could leave a
# line name blank after the app has accepted it.
WHITESPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def clean_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text).strip(WHITESPACE)


def fold_text(text: str) -> str:
    """Remove case and accents for search. The app's `foldText` gives the same result."""
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).lower()
