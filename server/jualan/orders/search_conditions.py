"""The condition that matches a search term, written for the index that serves the term best."""

import re
from typing import Any

from sqlalchemy import ColumnElement, FromClause, Text, bindparam, func, or_

from jualan.phones import get_phone_query_digits
from jualan.text import fold_text

SEARCHED_COLUMN_NAMES = ("search_text", "phone_digits")
# The part of a term that `get_search_keys` serves better than trigrams do: a long number, whose
# trigrams each occur in a fixed share of all orders, or a whole term too short to have a trigram.
KEYED_PART = re.compile(r"[0-9]{6,}|^[^0-9].?$|^.[^0-9]$")


def build_substring_pattern(text: str) -> str:
    escaped_text = text.replace("\\", r"\\").replace("%", r"\%").replace("_", r"\_")
    return f"%{escaped_text}%"


def build_search_parameters(query: str) -> dict[str, str]:
    terms = {"search_text": fold_text(query)}
    if digits := get_phone_query_digits(query):
        terms["phone_digits"] = digits
    parameters = {}
    for column_name, term in terms.items():
        if keyed_part := KEYED_PART.search(term):
            parameters[f"{column_name}_term"] = term
            parameters[f"{column_name}_keyed_part"] = keyed_part[0]
        else:
            parameters[f"{column_name}_pattern"] = build_substring_pattern(term)
    return parameters


def match_term(orders: FromClause, column_name: str, *, is_indexed: bool) -> ColumnElement[bool]:
    term = bindparam(f"{column_name}_term", type_=Text)
    # With LIKE, PostgreSQL would read the trigram index as well.
    is_substring = func.strpos(orders.c[column_name], term) > 0
    if not is_indexed:
        return is_substring
    order_keys = func.get_search_keys(orders.c.search_text, orders.c.phone_digits)
    term_keys = func.get_search_keys(bindparam(f"{column_name}_keyed_part", type_=Text))
    return is_substring & order_keys.bool_op("@>")(term_keys)


def match_search(
    orders: FromClause, parameter_names: frozenset[str], *, is_indexed: bool
) -> list[ColumnElement[Any]]:
    """Return the condition for the names from `build_search_parameters`, if there are any."""
    alternatives = []
    for column_name in SEARCHED_COLUMN_NAMES:
        if f"{column_name}_term" in parameter_names:
            alternatives.append(match_term(orders, column_name, is_indexed=is_indexed))
        if f"{column_name}_pattern" in parameter_names:
            alternatives.append(orders.c[column_name].like(bindparam(f"{column_name}_pattern")))
    return [or_(*alternatives)] if alternatives else []
