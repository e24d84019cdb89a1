{% extends "accounts/base.html" %}
{% block content %}
<h1 style="font-size: 26px">Welcome to Pictostep</h1>
<p style="margin: 0">Type this code in the app, under "Confirm your email":</p>
{% include "accounts/code.html" %}
<p>It works for {{ lifetime_hours }} hours. If you didn't sign up, you can ignore this email.</p>
{% endblock %}
