from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="caregiver", name="requires_security_review", field=models.BooleanField(default=False)
        ),
    ]
