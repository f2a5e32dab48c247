"""Production settings. Every secret and address comes from the environment, with no default."""

from botocore.config import Config

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, MIDDLEWARE, REST_FRAMEWORK, STORAGES, env

SECRET_KEY = env.str("SECRET_KEY")
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

# The base settings default both to a local server. Reading them here raises when one is unset.
env.str("DATABASE_URL")
env.str("REDIS_URL")

# HTTPS ends at a reverse proxy, which sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK["NUM_PROXIES"] = ALLAUTH_TRUSTED_PROXY_COUNT = env.int("PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

smtp = env.email_url("EMAIL_URL", backend="django.core.mail.backends.smtp.EmailBackend")
EMAIL_HOST = smtp["EMAIL_HOST"]
EMAIL_PORT = smtp["EMAIL_PORT"]
EMAIL_HOST_USER = smtp["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = smtp["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = smtp.get("EMAIL_USE_SSL", False)
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

if bucket_name := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "client_config": Config(
                connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2}
            ),
        },
    }
else:
    MEDIA_ROOT = env.str("MEDIA_ROOT")

# WhiteNoise serves the operator console's static files.
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
STORAGES["staticfiles"] = {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"}
MIDDLEWARE.insert(1, "whitenoise.middleware.WhiteNoiseMiddleware")
