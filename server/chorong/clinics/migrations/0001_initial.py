import chorong.clinics.models
import django.contrib.postgres.constraints
import django.contrib.postgres.fields
import django.contrib.postgres.fields.ranges
import django.core.validators
import django.db.models.deletion
import uuid
from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        BtreeGistExtension(),
        migrations.CreateModel(
            name='District',
            fields=[
                ('code', models.CharField(max_length=5, primary_key=True, serialize=False)),
                ('province_ko', models.CharField(max_length=20, verbose_name='province')),
                ('province_en', models.CharField(max_length=40)),
                ('name_ko', models.CharField(max_length=20)),
                ('name_en', models.CharField(max_length=40)),
                ('latitude', models.FloatField()),
                ('longitude', models.FloatField()),
            ],
            options={
                'ordering': ('code',),
            },
        ),
        migrations.CreateModel(
            name='Clinic',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('name', models.CharField(max_length=100)),
                ('address', models.CharField(max_length=200)),
                ('phone', models.CharField(blank=True, max_length=20)),
                ('latitude', models.FloatField(validators=[django.core.validators.MinValueValidator(33.0), django.core.validators.MaxValueValidator(38.7)])),
                ('longitude', models.FloatField(validators=[django.core.validators.MinValueValidator(124.5), django.core.validators.MaxValueValidator(132.0)])),
                ('specialties', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('general', 'General ophthalmology'), ('strabismus', 'Strabismus'), ('amblyopia', 'Amblyopia'), ('myopiaControl', 'Myopia control'), ('retina', 'Retina'), ('cornea', 'Cornea'), ('glaucoma', 'Glaucoma'), ('oculoplastics', 'Oculoplastics')], max_length=20), default=chorong.clinics.models.get_default_specialties, size=None)),
                ('pediatric', models.BooleanField(default=False, help_text='Listed first to families whose result is Refer.')),
                ('active', models.BooleanField(default=True, help_text='An inactive clinic is not listed and takes no new bookings.')),
                ('hira_code', models.CharField(blank=True, editable=False, max_length=120, verbose_name='HIRA code')),
                ('imported_values', models.JSONField(default=dict, editable=False)),
                ('district', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='clinics', to='clinics.district')),
            ],
        ),
        migrations.CreateModel(
            name='Slot',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('starts_at', models.DateTimeField()),
                ('ends_at', models.DateTimeField()),
                ('taken', models.BooleanField(default=False)),
                ('clinic', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='slots', to='clinics.clinic')),
            ],
        ),
        migrations.AddConstraint(
            model_name='clinic',
            constraint=models.UniqueConstraint(condition=models.Q(('hira_code', ''), _negated=True), fields=('hira_code',), name='clinic_hira_code_unique'),
        ),
        migrations.AddIndex(
            model_name='slot',
            index=models.Index(fields=['clinic', 'starts_at'], name='slot_clinic_starts_at'),
        ),
        migrations.AddConstraint(
            model_name='slot',
            constraint=models.CheckConstraint(condition=models.Q(('ends_at__gt', models.F('starts_at'))), name='slot_ends_after_start'),
        ),
        migrations.AddConstraint(
            model_name='slot',
            constraint=django.contrib.postgres.constraints.ExclusionConstraint(expressions=[('clinic', '='), (models.Func('starts_at', 'ends_at', function='TSTZRANGE', output_field=django.contrib.postgres.fields.ranges.DateTimeRangeField()), '&&')], name='slot_no_overlap'),
        ),
    ]
