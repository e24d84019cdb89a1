{% extends "accounts/base.html" %}
{% block content %}
<h1 style="font-size: 26px">Sign in to Pictostep</h1>
<p>Tap this button on the phone that has Pictostep.</p>
{% include "accounts/open_button.html" %}
<p style="margin: 24px 0 0">Or type this code in the app:</p>
{% include "accounts/code.html" %}
<p>It works once, for {{ lifetime_minutes }} minutes. If you didn't ask for it, you can ignore this email.</p>
{% endblock %}
