import subprocess
import sys

import pytest
from django.conf import settings

# No command below connects to these addresses.
ENVIRONMENT = {
    "SECRET_KEY": "k3Jv9xQ2mWz7LpRt5YbN8cHd4FsG6uAe1XoTiVq0ZrCnKyMwBjEl",
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres:///chorong",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "smtp+tls://user:password@127.0.0.1:587",
    "DEFAULT_FROM_EMAIL": "Chorong <no-reply@example.com>",
    "MEDIA_ROOT": "/srv/chorong/media",
}


def run_python(*arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def read_setting(name, environment):
    code = f"from config.settings import production; print(production.{name})"
    return run_python("-c", code, environment=environment)


def test_deployment_check_passes():
    result = run_python(
        "manage.py", "check", "--deploy", "--fail-level", "WARNING", environment=ENVIRONMENT
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_variable_has_no_default(name):
    environment = {key: value for key, value in ENVIRONMENT.items() if key != name}

    assert f"Set the {name} environment variable" in read_setting("DEBUG", environment).stderr


def test_canned_analyzer_cannot_be_selected():
    environment = ENVIRONMENT | {
        "USE_CANNED_ANALYZER": "1",
        "FRAME_ANALYZER_CLASS": "dev.server.canned_analyzer.CannedFrameAnalyzer",
    }

    assert "NeuralFrameAnalyzer" in read_setting("FRAME_ANALYZER_CLASS", environment).stdout


def test_bucket_selects_s3_storage():
    result = read_setting("STORAGES['default']", ENVIRONMENT | {"S3_BUCKET": "frames"})

    assert "S3Storage" in result.stdout
