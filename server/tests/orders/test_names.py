import pytest

from ataba.domain.orders.names import get_first_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Mona Adel", "Mona"),
        ("عبد الرحمن المطيري", "عبد الرحمن"),
        ("عبدالرحمن المطيري", "عبدالرحمن"),
        ("Abu Bakr Hassan", "Abu Bakr"),
        ("", ""),
    ],
)
def test_first_name_is_the_whole_given_name(name, expected):
    assert get_first_name(name) == expected
