from apps.step_generation.catalog_step_maker import CatalogStepMaker
from apps.step_generation.tests.helpers import make_texts


def test_two_activities_get_their_essential_steps():
    assert make_texts("make the bed and have breakfast") == [
        "Straighten the sheet",
        "Pull the blanket up",
        "Put the pillow on top",
        "Sit at the table",
        "Eat breakfast",
    ]


def test_three_activities_get_one_card_each():
    assert make_texts("dinner, bath and bed") == ["Eat dinner", "Take a bath", "Get into bed"]


def test_longer_activity_becomes_one_card_to_fit_the_limit():
    assert make_texts("use the toilet and get dressed")[:2] == ["Use the toilet", "Take off your pajamas"]


def test_composite_activity_omits_a_step_that_is_listed_separately():
    assert make_texts("breakfast, then get ready for school").count("Eat breakfast") == 1


def test_pajamas_are_not_taken_off_after_a_shower():
    assert "Take off your pajamas" not in make_texts("shower and get dressed")


def test_time_of_day_is_not_a_step():
    assert make_texts("shower and shave before work") == make_texts("shower and shave")


def test_action_that_a_composite_activity_contains_is_not_appended():
    assert make_texts("get ready for bed and read a story") == make_texts("get ready for bed")


def test_excluded_step_is_omitted():
    assert make_texts("cereal without milk") == ["Get a bowl", "Get a spoon", "Pour the cereal", "Eat your cereal"]


def test_excluded_list_item_is_omitted():
    assert make_texts("bath, pjs, teeth, bed but no bath tonight") == [
        "Put on pajamas",
        "Brush your teeth",
        "Get into bed",
    ]


def test_included_step_comes_before_the_last_essential_step():
    texts = make_texts("bedtime routine with a song")

    assert texts[texts.index("Sing a song") + 1] == "Get into bed"


def test_bare_verbs_take_pictures_from_the_surrounding_activity():
    steps = CatalogStepMaker().make_steps(situation="pants down, sit, wipe, pants up")

    assert [step.symbol_id for step in steps] == ["pull-pants-down", "sit-on-toilet", "wipe-yourself", "pull-pants-up"]


def test_mentioned_activity_keeps_its_position():
    assert make_texts("get his coat and wait for the school bus")[:2] == ["Get your coat", "Wait at the bus stop"]
