"""The operator console, a Django admin site for clinics and coordinators."""
