from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_name_memberships_members")]

    operations = [
        migrations.AddField(
            model_name="user", name="password_reset_sent_at", field=models.DateTimeField(editable=False, null=True)
        ),
    ]
