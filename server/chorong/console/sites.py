from django.contrib import admin

from chorong.console.forms import OperatorLoginForm


class OperatorSite(admin.AdminSite):
    """A site of its own, so that no library registers a model with personal data on it."""

    site_header = "Chorong operator console"
    site_title = "Chorong"
    index_title = "Clinics and coordinators"
    site_url = None
    login_form = OperatorLoginForm


operator_site = OperatorSite()
