"""Factories for accounts, learners, linked phones and photos."""

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, ImageField, Password

from apps.accounts.models import Caregiver
from apps.images.models import Image
from apps.learners.models import DeviceLink, Learner, Membership, Role

PASSWORD = "correct-horse-battery"
PIN_HASH = f"sha256${'a' * 32}${'b' * 64}"


class CaregiverFactory(DjangoModelFactory):
    class Meta:
        model = Caregiver

    email = factory.Sequence(lambda index: f"caregiver{index}@example.com")
    display_name = "Sam"
    password = Password(PASSWORD)
    is_email_verified = True


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    learner = factory.SubFactory("test.factories.LearnerFactory")
    user = factory.SubFactory(CaregiverFactory)
    role = Role.CO


class LearnerFactory(DjangoModelFactory):
    class Meta:
        model = Learner
        skip_postgeneration_save = True

    owner = factory.SubFactory(CaregiverFactory)
    nickname = "Bean"
    avatar = "star"
    time_zone = "UTC"
    pin_hash = PIN_HASH
    owner_membership = factory.RelatedFactory(
        MembershipFactory, "learner", user=factory.SelfAttribute("learner.owner"), role=Role.OWNER
    )


class DeviceLinkFactory(DjangoModelFactory):
    """A linked phone. test.clients.create_device_client gives it a token."""

    class Meta:
        model = DeviceLink

    learner = factory.SubFactory(LearnerFactory)
    created_by = factory.SelfAttribute("learner.owner")
    code_digest = factory.Sequence(str)
    device_id = "device-1"
    expires_at = factory.LazyFunction(timezone.now)
    linked_at = factory.LazyFunction(timezone.now)


class ImageFactory(DjangoModelFactory):
    class Meta:
        model = Image

    learner = factory.SubFactory(LearnerFactory)
    file = ImageField(width=8, height=8)
