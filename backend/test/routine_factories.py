import factory
from factory.django import DjangoModelFactory

from apps.routines.models import Card, Routine
from test.factories import LearnerFactory


class RoutineFactory(DjangoModelFactory):
    """An approved routine with `card_count` cards (default 5), named "Card 1" onward."""

    class Meta:
        model = Routine
        skip_postgeneration_save = True

    learner = factory.SubFactory(LearnerFactory)
    title = "Good morning"
    situation_text = "Wash face and get dressed"
    reward_text = "Play ball"
    status = Routine.Status.APPROVED

    @factory.post_generation
    def card_count(self, _create, card_count):
        for index in range(5 if card_count is None else card_count):
            CardFactory(routine=self, order=index, status="approved" if self.status == "approved" else "pending")


class DraftFactory(RoutineFactory):
    status = Routine.Status.DRAFT


class CardFactory(DjangoModelFactory):
    class Meta:
        model = Card

    routine = factory.SubFactory(RoutineFactory, card_count=0)
    order = factory.LazyAttribute(lambda card: card.routine.cards.count())
    text = factory.LazyAttribute(lambda card: f"Card {card.order + 1}")
    symbol_id = "wash-face"
    source = Card.Source.AI
    status = Card.Status.PENDING
