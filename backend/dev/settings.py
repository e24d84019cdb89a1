"""Development settings: no required variables, any host, and CORS for the browser preview."""

import os

os.environ.setdefault("SECRET_KEY", "insecure-development-key")
os.environ.setdefault("DATABASE_URL", "postgres://localhost/pictostep_dev")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("CONTACT_EMAIL", "help@pictostep.test")
os.environ.setdefault("PUSH_SENDER", "dev.logging_push_sender.LoggingPushSender")

from config.settings import *

DEBUG = True
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False

# daphne replaces runserver with one that also serves WebSockets.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

LOGGING["formatters"]["default"]["class"] = "logging.Formatter"
