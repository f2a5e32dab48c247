"""The operator console. It registers no model that holds a guardian's or a child's data."""

from typing import Any

from django.contrib import admin, messages
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from chorong.appointments.models import AccessLogEntry
from chorong.clinics.models import CLINIC_TIME_ZONE, Clinic, Specialty
from chorong.common.roles import Role
from chorong.console.forms import ClinicForm, CoordinatorForm
from chorong.console.models import Coordinator
from chorong.console.services import invite_coordinator, revoke_coordinator
from chorong.console.sites import operator_site


class UndeletableAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    """Deletion is off: its confirmation page would list the related appointments."""

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


@admin.register(Clinic, site=operator_site)
class ClinicAdmin(UndeletableAdmin):
    form = ClinicForm
    list_display = (
        "name",
        "district",
        "phone",
        "format_specialties",
        "pediatric",
        "active",
        "format_coordinator_links",
    )
    list_filter = ("pediatric", "active", "district__province_ko")
    list_select_related = ("district",)
    search_fields = ("name", "address", "phone")
    search_help_text = "Name, address or phone number"
    ordering = ("name",)
    readonly_fields = ("format_coordinator_links", "hira_code")
    fieldsets = (
        (None, {"fields": ("name", "phone", "active", "format_coordinator_links")}),
        ("Care", {"fields": ("pediatric", "specialties")}),
        ("Location", {"fields": ("address", "district", "latitude", "longitude")}),
        ("Import", {"fields": ("hira_code",)}),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Clinic]:
        coordinator_count = Count("coordinators", filter=Q(coordinators__is_active=True))
        clinics: QuerySet[Clinic] = super().get_queryset(request)
        return clinics.annotate(coordinator_count=coordinator_count)

    @admin.display(description="specialties")
    def format_specialties(self, clinic: Clinic) -> str:
        return ", ".join(str(Specialty(code).label) for code in clinic.specialties)

    @admin.display(description="coordinators", ordering="coordinator_count")
    def format_coordinator_links(self, clinic: Any) -> str:
        if clinic._state.adding:
            return "Save the clinic, then invite its coordinators."
        return format_html(
            '<a href="{list_url}?clinic={id}">{count} active</a> · '
            '<a href="{add_url}?clinic={id}">Invite</a>',
            list_url=reverse("admin:console_coordinator_changelist"),
            add_url=reverse("admin:console_coordinator_add"),
            id=clinic.id,
            count=clinic.coordinator_count,
        )


@admin.register(Coordinator, site=operator_site)
class CoordinatorAdmin(UndeletableAdmin):
    form = CoordinatorForm
    fields = ("email", "clinic", "language")
    autocomplete_fields = ("clinic",)
    list_display = ("email", "clinic", "is_active", "language", "created_at")
    list_filter = ("is_active",)
    list_select_related = ("clinic",)
    search_fields = ("email", "clinic__name")
    search_help_text = "E-mail address or clinic name"
    ordering = ("email",)
    actions = ("revoke_selected", "invite_selected")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Coordinator]:
        return super().get_queryset(request).filter(role=Role.COORDINATOR)

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> tuple[str, ...]:
        if obj is None:
            return ()
        # An open WebSocket stays subscribed to its clinic, so only a revoked coordinator can move.
        return ("email", "clinic") if obj.is_active else ("email",)

    def save_model(self, request: HttpRequest, obj: Coordinator, form: Any, change: bool) -> None:
        if change:
            obj.save(update_fields=form.changed_data)
        else:
            invite_coordinator(coordinator=obj)
            self.message_user(request, f"An invitation is on its way to {obj.email}.")

    @admin.action(description="Revoke access", permissions=["change"])
    def revoke_selected(self, request: HttpRequest, queryset: QuerySet[Coordinator]) -> None:
        coordinators = list(queryset)
        for coordinator in coordinators:
            revoke_coordinator(coordinator=coordinator)
            self.log_change(request, coordinator, "Revoked access.")
        self.message_user(request, f"Revoked coordinators: {len(coordinators)}.")

        clinics = Clinic.objects.filter(coordinators__in=coordinators, active=True).distinct()
        for clinic in clinics.exclude(coordinators__is_active=True):
            self.message_user(
                request,
                f"{clinic} has no coordinator left to answer requests. Invite one, or deactivate "
                "the clinic.",
                messages.WARNING,
            )

    @admin.action(description="Restore access and invite again", permissions=["change"])
    def invite_selected(self, request: HttpRequest, queryset: QuerySet[Coordinator]) -> None:
        coordinators = list(queryset)
        for coordinator in coordinators:
            invite_coordinator(coordinator=coordinator)
            self.log_change(request, coordinator, "Invited again.")
        self.message_user(request, f"Invited coordinators: {len(coordinators)}.")


@admin.register(AccessLogEntry, site=operator_site)
class AccessLogEntryAdmin(UndeletableAdmin):
    list_display = ("format_time", "coordinator", "clinic", "resource", "format_appointment_id")
    list_display_links = None
    list_filter = ("resource",)
    list_select_related = ("coordinator", "clinic")
    search_fields = ("coordinator__email", "clinic__name")
    search_help_text = "Coordinator's e-mail address or clinic name"
    show_full_result_count = False
    ordering = ("-id",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    @admin.display(description="time (Korea)")
    def format_time(self, entry: AccessLogEntry) -> str:
        return f"{entry.accessed_at.astimezone(CLINIC_TIME_ZONE):%Y-%m-%d %H:%M:%S}"

    @admin.display(description="appointment")
    def format_appointment_id(self, entry: AccessLogEntry) -> str:
        return str(entry.appointment_id or "Deleted")
