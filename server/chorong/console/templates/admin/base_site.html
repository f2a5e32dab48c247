{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'console/theme.css' %}">
  <link rel="icon" href="data:,">
{% endblock %}
