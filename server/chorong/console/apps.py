from django.apps import AppConfig


class ConsoleConfig(AppConfig):
    name = "chorong.console"
    verbose_name = "Clinic staff"
