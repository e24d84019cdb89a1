{% extends "accounts/base.html" %}
{% block content %}
<h1 style="font-size: 26px">Sign in to Pictostep</h1>
{% include "accounts/open_button.html" %}
<p>Is Pictostep on another phone? Type the 6-digit code from the email there.</p>
<script nonce="{{ nonce }}">
  const link = document.getElementById('open-app');
  const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
  link.href += `?token=${encodeURIComponent(token)}`;
  location.href = link.href;
</script>
{% endblock %}
