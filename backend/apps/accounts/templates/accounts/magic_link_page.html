{% extends "accounts/base.html" %}
{% block content %}
<h1 style="font-size: 26px">Sign in to Pictostep</h1>
{% include "accounts/open_button.html" %}
<p>Is Pictostep on another phone? Type the 6-digit code from the email there.</p>
<script nonce="{{ nonce }}">
  const link = document.getElementById('open-app');
  link.href += `?${new URLSearchParams(location.hash.slice(1))}`;
  location.href = link.href;
</script>
{% endblock %}
