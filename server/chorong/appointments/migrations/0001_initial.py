import django.db.models.deletion
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('children', '0001_initial'),
        ('clinics', '0002_load_districts'),
        ('screenings', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Appointment',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('starts_at', models.DateTimeField()),
                ('ends_at', models.DateTimeField()),
                ('requested_starts_at', models.DateTimeField()),
                ('proposed_starts_at', models.DateTimeField(null=True)),
                ('note', models.CharField(blank=True, max_length=200)),
                ('contact_phone', models.CharField(blank=True, max_length=20)),
                ('share_photos', models.BooleanField(default=False)),
                ('status', models.CharField(choices=[('requested', 'Requested'), ('confirmed', 'Confirmed'), ('proposed', 'Proposed'), ('declined', 'Declined'), ('cancelled', 'Cancelled'), ('completed', 'Completed')], default='requested', max_length=10)),
                ('response_deadline', models.DateTimeField(null=True)),
                ('closure_reason', models.CharField(choices=[('clinicDeclined', 'Clinic Declined'), ('requestExpired', 'Request Expired'), ('proposalExpired', 'Proposal Expired'), ('guardianCancelled', 'Guardian Cancelled'), ('proposalRejected', 'Proposal Rejected'), ('dataDeleted', 'Data Deleted')], max_length=20, null=True)),
                ('decline_reason', models.CharField(max_length=200, null=True)),
                ('created_at', models.DateTimeField(auto_now_add=True)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('child', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='appointments', to='children.child')),
                ('clinic', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.PROTECT, related_name='appointments', to='clinics.clinic')),
                ('slot', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='appointments', to='clinics.slot')),
                ('test', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='appointments', to='screenings.visiontest')),
            ],
        ),
        migrations.CreateModel(
            name='AccessLogEntry',
            fields=[
                ('id', models.BigAutoField(primary_key=True, serialize=False)),
                ('resource', models.CharField(choices=[('appointment', 'Appointment'), ('photoList', 'Photo List'), ('photo', 'Photo')], max_length=12)),
                ('accessed_at', models.DateTimeField(auto_now_add=True)),
                ('clinic', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='+', to='clinics.clinic')),
                ('coordinator', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('appointment', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='access_log_entries', to='appointments.appointment')),
            ],
            options={
                'verbose_name_plural': 'access log entries',
            },
        ),
        migrations.AddIndex(
            model_name='appointment',
            index=models.Index(fields=['clinic', 'starts_at'], name='appointment_clinic_starts_at'),
        ),
        migrations.AddIndex(
            model_name='appointment',
            index=models.Index(condition=models.Q(('status__in', ('requested', 'proposed'))), fields=['response_deadline'], name='appointment_unanswered'),
        ),
        migrations.AddIndex(
            model_name='appointment',
            index=models.Index(condition=models.Q(('status', 'confirmed')), fields=['ends_at'], name='appointment_confirmed'),
        ),
        migrations.AddConstraint(
            model_name='appointment',
            constraint=models.UniqueConstraint(condition=models.Q(('status__in', ('requested', 'proposed', 'confirmed', 'completed'))), fields=('slot',), name='appointment_one_holder_per_slot'),
        ),
        migrations.AddConstraint(
            model_name='appointment',
            constraint=models.CheckConstraint(condition=models.Q(('slot__isnull', False), models.Q(('status__in', ('requested', 'proposed', 'confirmed')), _negated=True), _connector='OR'), name='appointment_open_has_slot'),
        ),
    ]
