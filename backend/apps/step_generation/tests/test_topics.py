import pytest

from apps.step_generation.catalog_step_maker import parse_situation
from apps.step_generation.tests.helpers import parse_action_texts


@pytest.mark.parametrize(
    "heading", ["Get ready: ", "Morning jobs\n", "Getting dressed. ", "She needs help with dressing. "]
)
def test_heading_is_not_an_action(heading):
    texts = parse_action_texts(f"{heading}socks, shoes, hat")

    assert texts == ["Put on your socks", "Put on your shoes", "Put on your hat"]


def test_sentence_with_a_position_is_not_a_heading():
    assert parse_action_texts("Lights out is last. Bath, teeth, story")[-1] == "Turn off the lights"


def test_first_sentence_of_a_list_is_not_a_heading():
    assert parse_action_texts("Breakfast. Teeth. Shoes. Bus.")[0] == "Eat breakfast"


@pytest.mark.parametrize(
    ("situation", "expected"),
    [
        ("He is scared of the dentist", ["dentist"]),
        ("There is a fire drill at school tomorrow", ["fire-drill"]),
        ("Mornings are a nightmare", ["morning"]),
        ("She never washes her hands", ["wash-hands"]),
        ("paying his fare", ["bus-ride"]),
        ("I am a bus aide. He is scared of the school bus", ["school-bus"]),
        ("Her uncle is a dentist", []),
        ("She loves swimming. Please help", []),
        ("He needs to paint the bathroom", []),
    ],
)
def test_topics_are_the_activities_that_the_caregiver_needs(situation, expected):
    assert [topic.activity.id for topic in parse_situation(situation).topics] == expected
