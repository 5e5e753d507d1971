"""Pages for admins that do not belong to a model admin. ConsoleSite wraps each in its access check."""

from django.urls import path

from waybell.console import home
from waybell.console.views import exports, imports, organizations, spare_vehicles

urlpatterns = [
    path("setup-status/", home.poll_setup_status, name="setup_status"),
    path("switch-organization/", organizations.switch_organization, name="switch_organization"),
    path("spare-vehicle/", spare_vehicles.SpareVehicleView.as_view(), name="spare_vehicle"),
    path("export/", exports.ExportView.as_view(), name="export"),
    path("import/<str:kind>/", imports.ImportView.as_view(), name="import"),
    path("import/<str:kind>/confirm/", imports.ConfirmImportView.as_view(), name="confirm_import"),
    path("import/<str:kind>/template.<str:extension>", imports.download_template, name="import_template"),
]
