"""Tracker keys."""

from typing import Any

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.html import format_html

from waybell.console.admin.base import ScopedModelAdmin
from waybell.console.admin.columns import render_badge, render_link
from waybell.console.views.keys import CreateKeyView
from waybell.ingest.models import IngestKey
from waybell.ingest.services import revoke_ingest_key


@admin.register(IngestKey)
class IngestKeyAdmin(ScopedModelAdmin):
    icon = "key"
    add_label = "Create key"
    delete_label = "Revoke"
    deletion_note = "Trackers that use this key are refused at once, until you give them a new one."
    introduction = "Trackers need a key to send positions. Revoke a key when a phone is lost or a supplier leaves."
    empty_text = "One key can serve all your vehicles."
    fields = ["name", "vehicle"]
    list_display = ["name", "get_prefix", "get_scope", "get_status", "created_at", "get_creator", "get_revoke_link"]
    list_display_links = None
    list_select_related = ["vehicle", "created_by"]
    search_fields = ["name", "key_prefix", "vehicle__label"]
    search_help_text = "Name or vehicle"
    ordering = ["-revoked_at", "-created_at"]
    actions = None

    @admin.display(description="Key")
    def get_prefix(self, key: IngestKey) -> str:
        return format_html("<code>{}…</code>", key.key_prefix)

    @admin.display(description="Works for")
    def get_scope(self, key: IngestKey) -> str:
        return key.vehicle.label if key.vehicle else "All vehicles"

    @admin.display(description="Status")
    def get_status(self, key: IngestKey) -> str:
        return render_badge("Revoked") if key.revoked_at else render_badge("Active", "positive")

    @admin.display(description="Created by")
    def get_creator(self, key: IngestKey) -> str | None:
        return key.created_by.name if key.created_by else None

    @admin.display(description="")
    def get_revoke_link(self, key: IngestKey) -> str:
        return "" if key.revoked_at else render_link("Revoke", reverse("admin:ingest_ingestkey_delete", args=[key.pk]))

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> Any:
        return CreateKeyView.as_view()(request)

    def delete_model(self, request: HttpRequest, obj: IngestKey) -> None:
        """The deletion page revokes the key, which stays in the list."""
        revoke_ingest_key(key=obj)

    def response_delete(self, request: HttpRequest, obj_display: str, obj_id: Any) -> HttpResponse:
        messages.success(request, f"The key “{obj_display}” is revoked.")
        return redirect("admin:ingest_ingestkey_changelist")

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
