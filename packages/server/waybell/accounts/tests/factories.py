import factory
from factory.django import DjangoModelFactory, Password

from waybell.accounts.models import Membership, Organization, Role, User

PASSWORD = "correct-test-password"


class OrganizationFactory(DjangoModelFactory):
    class Meta:
        model = Organization

    name = factory.Sequence(lambda index: f"Organization {index}")
    time_zone = "America/Denver"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.org")
    name = factory.Sequence(lambda index: f"User {index}")
    password = Password(PASSWORD)


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    organization = factory.SubFactory(OrganizationFactory)
    user = factory.SubFactory(UserFactory, active_organization=factory.SelfAttribute("..organization"))
    role = Role.MEMBER
