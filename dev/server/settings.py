"""Settings for local development and end-to-end tests. Never deploy them."""

from config.settings.base import *  # noqa: F403
from config.settings.base import (
    BASE_DIR,
    INSTALLED_APPS,
    LOGGING,
    MIDDLEWARE,
    REST_FRAMEWORK,
    env,
)

SECRET_KEY = "development-only-secret-key-of-32-bytes"  # noqa: S105
# A phone on the same network reaches the server by the computer's address.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.server.urls"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR.parent / ".dev" / "media"))

INSTALLED_APPS += ["corsheaders", "dev.server"]
MIDDLEWARE[:0] = [
    "corsheaders.middleware.CorsMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\]):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "cache-control", "content-type"]
WHITENOISE_USE_FINDERS = True

smtp = env.email_url("EMAIL_URL", default="smtp://127.0.0.1:1025")
EMAIL_HOST = smtp["EMAIL_HOST"]
EMAIL_PORT = smtp["EMAIL_PORT"]
DEFAULT_FROM_EMAIL = "Chorong <no-reply@example.com>"

REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["sign_in"] = "1000/minute"
SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 1000

if env.bool("USE_CANNED_ANALYZER", default=False):
    FRAME_ANALYZER_CLASS = "dev.server.canned_analyzer.CannedFrameAnalyzer"

# Show exception messages, which the production formatter omits.
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"
