from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from hypothesis import given
from hypothesis import strategies as st

from chorong.common.renderers import JsonRenderer

names = st.text("ab_1.", max_size=6)
json_values = st.recursive(
    st.none() | st.integers() | names,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(names, values, max_size=3),
    max_leaves=10,
)


@given(json_values)
def test_output_equals_the_librarys(value):
    assert JsonRenderer().render(value) == CamelCaseJSONRenderer().render(value)
