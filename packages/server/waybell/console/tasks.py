from datetime import timedelta

from django.utils import timezone

from waybell.console.models import IMPORT_UPLOAD_LIFETIME, ImportUpload
from waybell.core.periodic import periodic_task


@periodic_task(timedelta(hours=1))
def delete_unconfirmed_uploads() -> None:
    ImportUpload.objects.filter(created_at__lt=timezone.now() - IMPORT_UPLOAD_LIFETIME).delete()
