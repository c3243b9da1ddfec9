import pytest
from hypothesis import given
from hypothesis import strategies as st

from jualan.imports.numbers import parse_amount
from jualan.imports.problems import InvalidCellError
from jualan.money import MAX_AMOUNT

SEPARATORS = st.sampled_from([".", ",", None])


@pytest.mark.parametrize(
    ("text", "expected_result"),
    [
        ("4.35", (435, None)),
        ("8,50", (850, None)),
        (".5", (50, None)),
        ("19.899999999999999", (1990, None)),
        ("RM 1,250.00", (125000, "MYR")),
        ("1 250,00 sgd", (125000, "SGD")),
        ("B$3", (300, "BND")),
        ("２５．００", (2500, None)),
    ],
)
def test_amount_is_parsed(text, expected_result):
    assert parse_amount(text, None) == expected_result


@pytest.mark.parametrize("text", ["1,25,0", "USD 5", "1RM2", "RM", ".", "NaN", "1e3", "9" * 50])
def test_malformed_amount_is_refused(text):
    with pytest.raises(InvalidCellError, match="invalid_number"):
        parse_amount(text, ".")


@given(st.integers(0, MAX_AMOUNT), st.sampled_from([",.", ".,", " ,"]), SEPARATORS)
def test_formatted_amount_parses_to_itself(amount, separators, decimal_separator):
    text = f"{amount // 100:,}.{amount % 100:02}".translate(str.maketrans(",.", separators))
    assert parse_amount(f"RM{text}", decimal_separator) == (amount, "MYR")


@given(st.text() | st.text("0123456789.,-+ 'RM$²٣", max_size=45), SEPARATORS)
def test_any_text_gives_an_amount_in_range_or_a_cell_error(text, decimal_separator):
    try:
        amount, _ = parse_amount(text, decimal_separator)
    except InvalidCellError:
        return
    assert 0 <= amount <= MAX_AMOUNT
