"""The routines that the seed command creates. Each card's text is its symbol's label."""

from dataclasses import dataclass
from datetime import time

WEEKDAYS = (1, 2, 3, 4, 5)
EVERY_DAY = (1, 2, 3, 4, 5, 6, 7)


@dataclass(frozen=True, kw_only=True)
class SampleRoutine:
    title: str
    situation_text: str
    symbol_ids: tuple[str, ...]
    reward_text: str
    reward_symbol_id: str
    start_time: time
    repeat_days: tuple[int, ...] = ()
    done_count_today: int = 0


GOOD_MORNING = SampleRoutine(
    title="Good morning",
    situation_text="Wash face and get dressed in the morning",
    symbol_ids=("turn-on-water", "wash-face", "dry-face", "put-on-shirt", "put-on-pants", "put-on-socks"),
    reward_text="Play ball outside",
    reward_symbol_id="soccer-ball",
    start_time=time(7, 0),
    repeat_days=WEEKDAYS,
    done_count_today=2,
)
BEDTIME = SampleRoutine(
    title="Bedtime",
    situation_text="Bath, teeth and a story before bed",
    symbol_ids=("get-in-bath", "add-toothpaste", "brush-teeth", "listen-to-story", "get-into-bed"),
    reward_text="Cuddle with Teddy",
    reward_symbol_id="teddy-bear",
    start_time=time(19, 30),
    repeat_days=EVERY_DAY,
)
TIDY_UP = SampleRoutine(
    title="Tidy up",
    situation_text="Tidy the bedroom before dinner",
    symbol_ids=("pick-up-toys", "put-toys-in-box", "put-books-on-shelf", "put-clothes-in-hamper"),
    reward_text="Paint a picture",
    reward_symbol_id="artist-palette",
    start_time=time(17, 0),
)
MAKE_BREAKFAST = SampleRoutine(
    title="Make breakfast",
    situation_text="Make a bowl of cereal and clear up",
    symbol_ids=("get-bowl", "pour-cereal", "pour-milk", "get-spoon", "eat-breakfast", "wipe-table"),
    reward_text="Listen to music",
    reward_symbol_id="headphone",
    start_time=time(6, 45),
    repeat_days=EVERY_DAY,
    done_count_today=6,
)
AFTER_SCHOOL = SampleRoutine(
    title="After school",
    situation_text="Come home from school and have a snack",
    symbol_ids=("take-off-shoes", "hang-up-coat", "wash-hands", "eat-snack"),
    reward_text="Play a video game",
    reward_symbol_id="video-game",
    start_time=time(15, 45),
    repeat_days=WEEKDAYS,
)
