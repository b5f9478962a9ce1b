{% extends "layout.html" %}
{% block content %}
<h1>Returning to Joulebook</h1>
<script>
  // A page cannot see where a cross-origin iframe navigates, so the browser's web view stand-in is told.
  parent.postMessage({ navigatedTo: location.href }, '*');
</script>
{% endblock %}
