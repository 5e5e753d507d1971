"""Base classes that confine every list, choice, filter and form to the current organization."""

from dataclasses import dataclass
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.utils import get_fields_from_path
from django.contrib.admin.widgets import RelatedFieldWidgetWrapper
from django.db import models
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse_lazy
from django.utils.safestring import SafeString
from unfold.admin import ModelAdmin, TabularInline

from waybell.accounts.models import OrganizationScopedModel
from waybell.console.forms.widgets import DateInput, TimeInput
from waybell.console.scoping import ORGANIZATION_FIELD_NAME, get_organization, get_records, scope_queryset
from waybell.fleet.publishing import batch_fleet_changes


@dataclass(frozen=True)
class Link:
    title: str
    icon: str
    url: Any


def build_import_link(kind: str, title: str = "Import") -> Link:
    return Link(title, "upload_file", reverse_lazy("admin:import", args=[kind]))


class ScopedRelatedFilter(admin.RelatedFieldListFilter):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.empty_value_display = SafeString("None")

    def field_choices(self, field: Any, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [(record.pk, str(record)) for record in get_records(field.related_model, request)]


class ScopedAdminMixin(admin.options.BaseModelAdmin[Any]):
    """ConsoleSite admits only admins, and an admin may change every record that get_queryset returns."""

    is_organization_scoped = True
    formfield_overrides = {models.DateField: {"widget": DateInput}, models.TimeField: {"widget": TimeInput}}

    def get_queryset(self, request: HttpRequest) -> models.QuerySet[Any]:
        return scope_queryset(super().get_queryset(request), request)

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> forms.Field | None:
        if db_field.name == ORGANIZATION_FIELD_NAME:
            kwargs.update(widget=forms.HiddenInput, initial=get_organization(request).pk)
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if isinstance(field, forms.ModelChoiceField) and field.queryset is not None:
            if isinstance(field.widget, RelatedFieldWidgetWrapper):
                field.widget = field.widget.widget
            field.queryset = scope_queryset(field.queryset, request)
        return field

    def has_module_permission(self, request: HttpRequest) -> bool:
        return True

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True


class ScopedInline(ScopedAdminMixin, TabularInline):
    extra = 0
    hide_title = True


class ScopedModelAdmin(ScopedAdminMixin, ModelAdmin):
    change_list_template = "console/change_list.html"
    object_history_template = "console/history.html"
    delete_confirmation_template = "console/confirmation.html"
    delete_selected_confirmation_template = "console/confirmation.html"
    empty_value_display = "–"
    list_per_page = 50
    list_disable_select_all = True
    show_facets = admin.ShowFacets.NEVER
    warn_unsaved_form = True

    # The texts below are shown by the console's templates.
    page_title = ""
    icon = "inbox"
    introduction = ""
    empty_text = ""
    deletion_note = ""
    add_label = ""
    save_label = "Save"
    delete_label = "Delete"
    list_links: list[Link] = []

    def get_list_filter(self, request: HttpRequest) -> list[Any]:
        """Django's filter for a relation lists every related record, so it is replaced."""
        return [
            (item, ScopedRelatedFilter)
            if isinstance(item, str) and get_fields_from_path(self.model, item)[-1].is_relation
            else item
            for item in super().get_list_filter(request)
        ]

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> Any:
        """The hidden field sets a new record's organization, and lets the form check constraints that include it."""
        fieldsets = super().get_fieldsets(request, obj)
        if issubclass(self.model, OrganizationScopedModel):
            return [*fieldsets, (None, {"fields": [ORGANIZATION_FIELD_NAME], "classes": ["hidden"]})]
        return fieldsets

    def formfield_for_choice_field(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        """The app hides records of a mode that the organization does not have."""
        if db_field.name == "mode":
            kwargs["choices"] = [(mode.value, mode.label) for mode in get_organization(request).modes]
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"mode": get_organization(request).modes[-1], **super().get_changeform_initial_data(request)}

    def get_deleted_objects(
        self, objs: Any, request: HttpRequest
    ) -> tuple[list[str], dict[str, int], set[str], list[str]]:
        """Name only the chosen records. deletion_note explains the effect on related ones."""
        return [str(record) for record in objs], {}, set(), self.get_deletion_refusals(objs)

    def get_deletion_refusals(self, records: Any) -> list[str]:
        return []

    def delete_queryset(self, request: HttpRequest, queryset: models.QuerySet[Any]) -> None:
        with batch_fleet_changes(get_organization(request).pk):
            super().delete_queryset(request, queryset)

    def get_page_title(self) -> str:
        return self.page_title or str(self.opts.verbose_name_plural).capitalize()

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return super().changelist_view(request, {"title": self.get_page_title(), **(extra_context or {})})


class SingleRecordAdmin(ScopedModelAdmin):
    """For a model with one record, whose primary key is the organization's id. The list page opens that record."""

    is_single_record = True

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_change", get_organization(request).pk)

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
