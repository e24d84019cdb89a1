import os

os.environ.setdefault("SECRET_KEY", "insecure-test-key")
os.environ.setdefault("DATABASE_URL", "postgres://localhost/pictostep")
os.environ["REDIS_URL"] = ""

from config.settings import *

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STEP_MAKER = "test.fake_step_maker.FakeStepMaker"
PUSH_SENDER = "apps.notifications.push_sender.WebSocketPushSender"
DATABASES["default"]["OPTIONS"]["options"] = "-c synchronous_commit=off"
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
