"""Settings of the web console."""

from django.urls import reverse_lazy

# The console is first, so that its templates take precedence over unfold's.
CONSOLE_APPS = ["waybell.console", "unfold.apps.BasicAppConfig", "waybell.console.admin_config.ConsoleAdminConfig"]

LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"
CSRF_FAILURE_VIEW = "waybell.console.views.errors.render_csrf_failure"
FORMAT_MODULE_PATH = "waybell.console.formats"
# The route page posts four fields for each stop.
DATA_UPLOAD_MAX_NUMBER_FIELDS = 2_000

_NAVIGATION = {
    "": [("Home", "home", "index")],
    "Fleet": [
        ("Vehicles", "directions_bus", "fleet_vehicle_changelist"),
        ("Sites", "warehouse", "fleet_site_changelist"),
        ("Trackers", "sensors", "console_tracker_changelist"),
        ("Tracker keys", "key", "ingest_ingestkey_changelist"),
    ],
    "Timetable": [
        ("Stops", "location_on", "fleet_stop_changelist"),
        ("Routes", "route", "fleet_route_changelist"),
        ("Runs", "schedule", "fleet_scheduledrun_changelist"),
        ("Holidays", "event_busy", "fleet_holiday_changelist"),
        ("Service changes", "weather_snowy", "fleet_serviceexception_changelist"),
        ("Spare vehicle", "swap_horiz", "spare_vehicle"),
    ],
    "Organization": [
        ("Members", "group", "accounts_membership_changelist"),
        ("Alert thresholds", "notifications", "alerts_alertsettings_changelist"),
        ("Exports", "download", "export"),
        ("Settings", "settings", "accounts_organization_changelist"),
    ],
}

UNFOLD = {
    "SITE_TITLE": "Waybell",
    "SITE_HEADER": "Waybell",
    "SITE_URL": None,
    "SITE_ICON": "waybell.console.branding.get_mark_url",
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": "waybell.console.branding.get_mark_url"}],
    "STYLES": ["waybell.console.branding.get_stylesheet_url"],
    "BORDER_RADIUS": "10px",
    "LOGIN": {"form": "waybell.console.forms.access.LoginForm"},
    "DASHBOARD_CALLBACK": "waybell.console.home.add_home_context",
    "COLORS": {
        "base": {
            "50": "#F9F9FB",
            "100": "#F2F2F7",
            "200": "#E5E5EA",
            "300": "#D1D1D6",
            "400": "#A9A9B0",
            "500": "#66666C",
            "600": "#4B4B51",
            "700": "#3A3A3C",
            "800": "#2C2C2E",
            "900": "#1C1C1E",
            "950": "#111114",
        },
        # unfold sets text in 600 on light pages and in 500 on dark pages, so these are the app's two accents.
        "primary": {
            "50": "#F3F8FF",
            "100": "#E8F1FE",
            "200": "#C7DEFD",
            "300": "#9CC6FD",
            "400": "#78B6FF",
            "500": "#5AA7FF",
            "600": "#0761E0",
            "700": "#0650BA",
            "800": "#0B4193",
            "900": "#16304F",
            "950": "#06162B",
        },
    },
    "SIDEBAR": {
        "navigation": [
            {
                "title": group_title,
                "items": [
                    {"title": title, "icon": icon, "link": reverse_lazy(f"admin:{url_name}")}
                    for title, icon, url_name in items
                ],
            }
            for group_title, items in _NAVIGATION.items()
        ],
    },
    "TABS": [
        {
            "models": ["accounts.membership", "console.invitation"],
            "items": [
                {"title": "Members", "link": reverse_lazy("admin:accounts_membership_changelist")},
                {"title": "Invitations", "link": reverse_lazy("admin:console_invitation_changelist")},
            ],
        },
    ],
}
