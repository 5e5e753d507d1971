"""Tells open apps about changes to accounts, whichever process made them."""

from typing import Any

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from waybell.accounts.models import LoginSession, Membership, Organization, User
from waybell.core.changes import publish_access_change, publish_changes


@receiver(post_save, sender=Organization)
def publish_organization_change(instance: Organization, **kwargs: Any) -> None:
    publish_changes(instance.id, refetch=["org"])


@receiver([post_save, post_delete], sender=Membership)
def publish_membership_change(instance: Membership, **kwargs: Any) -> None:
    publish_access_change(instance.user_id)
    publish_changes(instance.organization_id, refetch=["me", "org"])


@receiver(post_save, sender=User)
def publish_user_change(instance: User, **kwargs: Any) -> None:
    publish_access_change(instance.id)


@receiver(post_delete, sender=LoginSession)
def publish_logout(instance: LoginSession, **kwargs: Any) -> None:
    publish_access_change(instance.user_id)
