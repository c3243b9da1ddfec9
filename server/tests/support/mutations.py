"""Hypothesis strategies that replace values in a valid JSON body."""

import copy
from functools import reduce
from operator import getitem

from hypothesis import strategies as st

BOUNDARY_VALUES = [
    *("", "\x00", "\ud800", "&#0;", "a" * 3000, "NaN", "1e999999999", "1e-999999999", "-0.005"),
    *("99999999", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", 99_999, 2**70),
]
json_values = st.recursive(
    st.sampled_from(BOUNDARY_VALUES)
    | st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=3,
)


def list_paths(node, prefix=()):
    if isinstance(node, dict | list):
        for key in node if isinstance(node, dict) else range(len(node)):
            yield (*prefix, key)
            yield from list_paths(node[key], (*prefix, key))


@st.composite
def mutate_payload(draw, valid_payload):
    payload = copy.deepcopy(valid_payload)
    for _ in range(draw(st.integers(1, 2))):
        *parent_path, key = draw(st.sampled_from(list(list_paths(payload))))
        reduce(getitem, parent_path, payload)[key] = draw(json_values)
    return payload
