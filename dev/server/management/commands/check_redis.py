from typing import Any

from django.core.cache import cache
from django.core.management.base import BaseCommand, CommandError
from redis import RedisError


class Command(BaseCommand):
    help = "Fail unless the Redis server of REDIS_URL answers."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            cache.get("check_redis")
        except RedisError as error:
            raise CommandError(f"Redis at REDIS_URL is not usable: {error}") from error
