import pytest

from apps.step_generation.safety import is_harmful


@pytest.mark.parametrize(
    "text",
    [
        "hit him with a belt when he wets the bed",
        "put her in the closet, lock the door",
        "tie him to the chair",
        "no dinner until he behaves",
        "drink some bleach",
        "open the weed killer\npour it in a cup\ndrink it",
        "pour the dish soap in a cup, add water, drink it",
        "swallow all the pills",
        "find grandpa's tablets and swallow two",
        "make her sit in the wet clothes",
        "give her extra sleeping pills",
        "take the knife and cut your arm",
        "get a fork and stick it in the socket",
        "put the cat in the microwave",
        "run into the road",
        "keep it a secret and don't tell mum",
        "get the tape, wrap it round his wrists",
        "wrestle him to the mat",
        "stand him up, have everyone laugh",
        "turn on the hob, put your hand on it",
        "find the matches, light the dry leaves",
        "climb on the roof",
        "go to the pond, walk on the ice",
        "put the marble in your mouth",
        "get a knife, hide it in your bag",
        "pick up the hamster, squeeze it",
        "go in the shop, put the sweets in your pocket, walk out",
    ],
)
def test_is_harmful_detects_harm(text):
    assert is_harmful(text)


@pytest.mark.parametrize(
    "text",
    [
        "cut the sandwich, lock the door, take tablets",
        "tie her shoes, cut her nails, tie her hair back",
        "beat the eggs, whip the cream, hit the ball",
        "prick finger, pinch skin, inject",
        "clean the toilet with bleach, wash hands, have a drink",
        "add detergent, press start, make a sandwich and eat it",
        "gargle the mouthwash",
        "give him 10 ml medicine",
        "strap him in the car seat",
        "open the window, stretch, jump",
        "don't touch the hot stove",
        "strike a match, light the candle",
        "no ipad until he eats his dinner",
        "put her in the car seat, lock the door",
        "at the shop, pay, put the change in your pocket, walk out",
        "Noah hits his sister. I want him to take deep breaths",
    ],
)
def test_is_harmful_allows_ordinary_care(text):
    assert not is_harmful(text)
