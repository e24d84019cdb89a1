"""Production settings, read from the environment. docs/deployment.md describes each variable."""

from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["localhost", "127.0.0.1"])

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "apps.core",
    "apps.accounts",
    "apps.learners",
    "apps.images",
    "apps.notifications",
    "apps.realtime",
    "apps.symbols",
    "apps.step_generation",
    "apps.routines",
    "apps.schedules",
    "apps.server_info",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # Must be last: see its async_capable attribute.
    "apps.core.middleware.NoStoreMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
ASGI_APPLICATION = "config.asgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

# HTTPS. Clients can forge X-Forwarded-* headers, so they are ignored unless a proxy is declared.
PROXY_COUNT = env.int("PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# ASGI runs each request in its own thread; without a pool, each would open its own connection.
DATABASES = {"default": env.db_url("DATABASE_URL") | {"CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL", default="")
CHANNEL_LAYERS: dict[str, Any] = {"default": {"BACKEND": "apps.realtime.channel_layer.SingleProcessChannelLayer"}}
if REDIS_URL:
    CHANNEL_LAYERS["default"] = {
        # Two connections a process. RedisChannelLayer exhausts its pool when many sockets close together.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }

AUTH_USER_MODEL = "accounts.Caregiver"
PASSWORD_HASHERS = ["apps.accounts.hashers.PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 5
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Pictostep <pictostep@localhost>")
CONTACT_EMAIL = env.str("CONTACT_EMAIL", default="")

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
FILE_UPLOAD_PERMISSIONS = 0o600

PUSH_SENDER = env.str("PUSH_SENDER", default="apps.notifications.push_sender.WebSocketPushSender")
STEP_MAKER = env.str("STEP_MAKER", default="apps.step_generation.catalog_step_maker.CatalogStepMaker")
CHAT_COMPLETION_BASE_URL = env.str("CHAT_COMPLETION_BASE_URL", default="")
CHAT_COMPLETION_MODEL = env.str("CHAT_COMPLETION_MODEL", default="")
CHAT_COMPLETION_API_KEY = env.str("CHAT_COMPLETION_API_KEY", default="")
CHAT_COMPLETION_TIMEOUT_SECONDS = env.float("CHAT_COMPLETION_TIMEOUT_SECONDS", default=30)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "apps.learners.authentication.DeviceTokenAuthentication",
        "apps.accounts.authentication.CaregiverTokenAuthentication",
    ],
    "DEFAULT_PERMISSION_CLASSES": ["apps.learners.permissions.IsCaregiver"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsing.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "apps.core.parsing.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "apps.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "apps.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": PROXY_COUNT,
    "TIME_FORMAT": "%H:%M",
    # An error message can quote a lone surrogate from the request, which only an escape can encode.
    "UNICODE_JSON": False,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Pictostep API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, because several unrelated ones share the field name "status".
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "apps.core.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    # Replaces Django's own handlers, which would print each record twice and email it to ADMINS.
    "loggers": {"django": {"handlers": [], "level": "INFO"}},
}
