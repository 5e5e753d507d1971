"""The pages come from the site's registry and URLs, so a new page is covered without further work."""

from itertools import product

import pytest
from django import forms
from django.contrib import admin as django_admin
from django.core.exceptions import ImproperlyConfigured
from django.test import Client
from django.urls import URLResolver, reverse

from waybell.accounts.models import Membership, Organization, Role, User
from waybell.accounts.tests.factories import MembershipFactory, OrganizationFactory
from waybell.console.exports import EXPORTERS
from waybell.console.imports.importers import IMPORTERS
from waybell.console.models import Invitation
from waybell.console.scoping import get_records
from waybell.console.tests.pages import (
    confirm_import,
    get_record_url,
    get_text,
    get_url,
    preview_import,
    read_form_values,
    submit_form,
)
from waybell.console.tests.records import create_records
from waybell.fleet.models import Stop, Vehicle
from waybell.fleet.tests import factories
from waybell.trips.tests.factories import TripFactory

FOREIGN = "Foreign"
MODEL_ADMINS = dict(django_admin.site._registry)
PUBLIC_URL_NAMES = {"login", "logout"}


@pytest.fixture
def own_records(organization):
    return create_records(organization, "Own")


@pytest.fixture
def foreign_records(admin):
    """Records of an organization in which the signed-in admin is only a member, and which is active in their app."""
    organization = OrganizationFactory(name=f"{FOREIGN} organization")
    MembershipFactory(organization=organization, user=admin, role=Role.MEMBER)
    User.objects.filter(pk=admin.pk).update(active_organization=organization)
    return create_records(organization, FOREIGN)


def list_patterns(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_patterns(pattern.url_patterns)
        elif pattern.name and pattern.name not in PUBLIC_URL_NAMES:
            yield pattern


def list_urls(records):
    """Return the URL of every page. A page of a single record opens the one of its model in records."""
    urls = []
    for pattern, kind in product(list_patterns(django_admin.site.get_urls()), IMPORTERS):
        values = {"app_label": "fleet", "extension": "csv", "kind": kind}
        if model_admin := getattr(pattern.callback, "model_admin", None):
            values["object_id"] = records[model_admin.model].pk
        parameters = {name: values[name] for name in pattern.pattern.regex.groupindex}
        urls.append(reverse(f"admin:{pattern.name}", kwargs=parameters))
    return list(dict.fromkeys(urls))


def list_record_urls(records):
    return [url for url in list_urls(records) if any(str(record.pk) in url for record in records.values())]


def get_list_url(model):
    return get_url(f"{model._meta.app_label}_{model._meta.model_name}_changelist")


def take_snapshot(records):
    return [list(model.objects.filter(pk=record.pk).values()) for model, record in records.items()]


def has_foreign_data(response, foreign_records):
    markers = [FOREIGN.lower(), *(str(record.pk) for record in foreign_records.values())]
    return any(marker in response.content.decode().lower() for marker in markers)


def test_fixture_has_a_record_of_every_registered_model(own_records):
    assert set(own_records) == set(MODEL_ADMINS)


@pytest.mark.parametrize("method", ["get", "post"])
@pytest.mark.parametrize("is_signed_in", [False, True], ids=["anonymous", "member"])
def test_every_page_requires_an_admin(method, is_signed_in, client, own_records, member):
    if is_signed_in:
        client.force_login(member)

    for url in list_urls(own_records):
        assert getattr(client, method)(url).url.startswith(get_url("login")), url


# Without a test transaction around it, a page that locks rows outside its own transaction fails here too.
@pytest.mark.django_db(transaction=True)
def test_no_page_shows_data_of_another_organization(console, own_records, foreign_records):
    for url in list_urls(own_records):
        response = console.get(url, follow=True)

        # 403 and 405 are the answers of pages that are turned off, or that need parameters or a POST.
        assert response.status_code in {200, 403, 405}, url
        assert not has_foreign_data(response, foreign_records), url


def test_no_page_renders_markup_in_a_name(console, organization):
    markup = "<xmp>"
    Organization.objects.filter(pk=organization.pk).update(name=markup)

    for url in list_urls(create_records(organization, markup)):
        assert markup.encode() not in console.get(url, follow=True).content, url


def test_no_page_opens_a_record_of_another_organization(console, foreign_records):
    for url in list_record_urls(foreign_records):
        text = get_text(console.get(url, follow=True))

        assert "doesn’t exist" in text or "This page is not available" in text, url
        assert FOREIGN not in text, url


def test_no_page_changes_a_record_of_another_organization(console, own_records, foreign_records):
    expected_snapshot = take_snapshot(foreign_records)

    for own_url, foreign_url in zip(list_record_urls(own_records), list_record_urls(foreign_records), strict=True):
        console.post(foreign_url, {**read_form_values(console.get(own_url)), "post": "yes"})

    assert take_snapshot(foreign_records) == expected_snapshot


def test_no_form_accepts_another_organization(console, own_records, foreign_records):
    for url in list_urls(own_records):
        assert console.post(url, {"organization": foreign_records[Organization].pk}).status_code == 403, url


def test_no_search_finds_a_record_of_another_organization(console, own_records, foreign_records):
    for model in MODEL_ADMINS:
        response = console.get(get_list_url(model), {"q": FOREIGN[1:]}, follow=True)

        assert not has_foreign_data(response, foreign_records), model


def test_no_bulk_action_affects_a_record_of_another_organization(console, foreign_records):
    expected_snapshot = take_snapshot(foreign_records)

    for model, model_admin in MODEL_ADMINS.items():
        for action in ["delete_selected", *(model_admin.actions or [])]:
            data = {"action": action, "_selected_action": foreign_records[model].pk, "post": "yes"}
            console.post(get_list_url(model), data)

    assert take_snapshot(foreign_records) == expected_snapshot


def test_invitation_of_another_organization_cannot_be_resent(console, foreign_records, mailoutbox):
    console.post(get_list_url(Invitation), {"resend": foreign_records[Invitation].pk})

    assert mailoutbox == []


def test_no_choice_field_accepts_a_record_of_another_organization(console, own_records, foreign_records):
    fields = []
    for url in list_urls(own_records):
        context = getattr(console.get(url), "context_data", None) or {}
        page_forms = [context.get("form"), getattr(context.get("adminform"), "form", None)]
        page_forms += [inline.formset.empty_form for inline in context.get("inline_admin_formsets", [])]
        fields += [field for form in page_forms if form for field in form.fields.values()]

    querysets = [field.queryset for field in fields if isinstance(field, forms.ModelChoiceField)]
    choices = {record for queryset in querysets for record in queryset}

    assert own_records[Stop] in choices
    assert choices.isdisjoint(foreign_records.values())


@pytest.mark.parametrize(
    "field",
    [
        field
        for model, model_admin in MODEL_ADMINS.items()
        for source in (model_admin, *(inline(model, django_admin.site) for inline in model_admin.inlines))
        for field in map(source.model._meta.get_field, source.autocomplete_fields)
    ],
    ids=str,
)
def test_autocomplete_offers_only_own_records(field, console, own_records, foreign_records):
    options = field.model._meta
    query = {"app_label": options.app_label, "model_name": options.model_name, "field_name": field.name}

    results = console.get(get_url("autocomplete"), query).json()["results"]

    assert {result["text"].split()[0] for result in results} == {"Own"}


@pytest.mark.parametrize("kind", EXPORTERS)
def test_export_has_only_own_records(kind, console, own_records, foreign_records):
    response = submit_form(console, get_url("export"), {"kind": kind})

    assert b"Own bus" in response.content
    assert not has_foreign_data(response, foreign_records)


def test_import_does_not_update_a_record_of_another_organization(console, foreign_records):
    expected_snapshot = take_snapshot(foreign_records)
    preview = preview_import(console, "stops", f"Stop,Latitude,Longitude\n{FOREIGN} stop 0,41,-112")

    confirm_import(console, "stops", preview)

    assert take_snapshot(foreign_records) == expected_snapshot
    assert Stop.objects.filter(name=f"{FOREIGN} stop 0").count() == 2


def test_timetable_cannot_use_records_of_another_organization(console, foreign_records):
    rows = "".join(f"A,B,{FOREIGN} bus,{FOREIGN} stop {index},7:0{index},Mon\n" for index in range(2))

    text = get_text(preview_import(console, "timetable", f"Route,Run,Vehicle,Stop,Time,Days\n{rows}"))

    assert "There is no stop" in text
    assert "There is no vehicle" in text


def test_upload_of_another_organization_cannot_be_confirmed(console):
    foreign_console = Client()
    foreign_console.force_login(MembershipFactory(role=Role.ADMIN).user)
    upload_id = read_form_values(preview_import(foreign_console, "vehicles", "Vehicle,Plate\nBus 1,A1"))["upload"]

    console.post(get_url("confirm_import", "vehicles"), {"upload": upload_id})

    assert not Vehicle.objects.exists()


def test_line_cannot_come_from_a_trip_of_another_organization(console, organization):
    route = factories.RouteFactory(organization=organization)
    trip = TripFactory(is_completed=True, trace=[[40.70, -111.89, 0], [40.72, -111.89, 60]])

    submit_form(console, get_record_url(route), {"line_source": "trip", "line_trip": trip.pk})

    route.refresh_from_db()
    assert route.polyline == []


def test_run_cannot_be_added_to_a_route_of_another_organization(console):
    route = factories.RouteFactory(name=f"{FOREIGN} route")

    response = console.get(get_url("fleet_scheduledrun_add"), {"route": route.pk})

    assert "Choose the route first" in get_text(response)


def test_demoted_admin_loses_access_at_once(console, admin):
    Membership.objects.filter(user=admin).update(role=Role.MEMBER)

    assert console.get(get_url("index")).url.startswith(get_url("login"))


def test_site_refuses_an_admin_class_without_scoping():
    with pytest.raises(ImproperlyConfigured):
        django_admin.site.register(User, django_admin.ModelAdmin)


def test_scoping_refuses_a_model_without_an_organization(rf):
    with pytest.raises(ImproperlyConfigured):
        get_records(User, rf.get("/"))
