from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

from waybell.accounts.tests.factories import MembershipFactory
from waybell.alerts.drafts import Incident, build_overspeed_draft, build_sos_draft
from waybell.alerts.mail import send_due_emails
from waybell.alerts.models import EmailSubscription
from waybell.alerts.services import raise_alerts, update_alert_status
from waybell.alerts.tests.helpers import START, get_time, run_checks

SEND_METHOD = "django.core.mail.EmailMessage.send"


def raise_sos(vehicle):
    return raise_alerts(drafts=[build_sos_draft(Incident(vehicle, START))], now=START)[0]


def raise_overspeed(vehicle):
    draft = build_overspeed_draft(Incident(vehicle, START), speed_kmh=120, limit_kmh=100)
    return raise_alerts(drafts=[draft], now=START)[0]


def subscribe(user, *alert_types):
    EmailSubscription.objects.create(membership=user.memberships.get(), alert_types=alert_types)


def get_recipients(mailoutbox):
    return sorted(message.to[0] for message in mailoutbox)


def test_urgent_alert_goes_to_admins_by_default(vehicle, admin, member, mailoutbox):
    MembershipFactory(role="admin")
    raise_sos(vehicle)

    send_due_emails(now=START)

    assert get_recipients(mailoutbox) == [admin.email]


def test_other_alert_goes_only_to_subscribers(vehicle, admin, member, mailoutbox):
    subscribe(member, "overspeed")
    raise_overspeed(vehicle)

    send_due_emails(now=START)

    assert get_recipients(mailoutbox) == [member.email]


def test_admin_can_unsubscribe(vehicle, admin, mailoutbox):
    subscribe(admin)
    raise_sos(vehicle)

    send_due_emails(now=START)

    assert mailoutbox == []


def test_user_removed_before_delivery_gets_no_message(vehicle, admin, mailoutbox):
    raise_sos(vehicle)
    admin.memberships.all().delete()

    send_due_emails(now=START)

    assert mailoutbox == []


def test_message_gives_local_time_and_measurements(vehicle, member, mailoutbox):
    subscribe(member, "overspeed")
    raise_overspeed(vehicle)

    send_due_emails(now=START)

    assert "When: Mon, Jan 11, 2027, 8:00 AM MST\nSpeed: 120 km/h (75 mph)" in mailoutbox[0].body


def test_label_stays_plain_text(vehicle, admin, mailoutbox):
    vehicle.label = "R&D <1>\nBcc: x"
    raise_sos(vehicle)

    send_due_emails(now=START)

    assert mailoutbox[0].subject.startswith("Urgent: SOS: R&D <1> Bcc: x")
    assert "R&D <1>" in mailoutbox[0].body


def test_mail_outage_only_delays_message(vehicle, admin, mailoutbox):
    raise_sos(vehicle)
    with patch(SEND_METHOD, side_effect=ConnectionRefusedError):
        send_due_emails(now=START)

    send_due_emails(now=get_time(1))
    send_due_emails(now=get_time(2))

    assert get_recipients(mailoutbox) == [admin.email]


def test_run_stops_at_first_timeout(vehicle, admin, member):
    subscribe(member, "sos")
    raise_sos(vehicle)

    with patch(SEND_METHOD, side_effect=TimeoutError) as send_message:
        send_due_emails(now=START)

    assert send_message.call_count == 1


def test_refused_recipient_does_not_block_others(vehicle, admin, member):
    subscribe(member, "sos")
    alert = raise_sos(vehicle)

    with patch(SEND_METHOD, side_effect=[SMTPRecipientsRefused({}), 1]):
        send_due_emails(now=START)

    assert alert.emails.filter(sent_at=START).count() == 1


def test_unacknowledged_urgent_alert_is_sent_once_to_all_admins(vehicle, admin, member, mailoutbox):
    subscribe(admin)
    raise_sos(vehicle)

    for minute in (5, 6):
        run_checks(get_time(minute))
        send_due_emails(now=get_time(minute))

    assert get_recipients(mailoutbox) == [admin.email]
    assert mailoutbox[0].subject.startswith("Not acknowledged: SOS: Bus 14")


def test_alert_is_not_escalated_before_timeout(vehicle, admin):
    alert = raise_sos(vehicle)

    run_checks(get_time(4))

    assert not alert.emails.filter(is_escalation=True).exists()


def test_acknowledged_alert_is_not_escalated(vehicle, admin):
    alert = raise_sos(vehicle)
    update_alert_status(alert_id=alert.id, status="acknowledged", user=admin)

    run_checks(get_time(10))

    assert not alert.emails.filter(is_escalation=True).exists()


def test_non_urgent_alert_is_not_escalated(vehicle, admin):
    alert = raise_overspeed(vehicle)

    run_checks(get_time(10))

    assert not alert.emails.exists()


def test_escalation_is_published(vehicle, published_alerts):
    raise_sos(vehicle)

    run_checks(get_time(5))

    assert (published_alerts[-1]["version"], published_alerts[-1]["escalatedAt"]) == (2, get_time(5))
