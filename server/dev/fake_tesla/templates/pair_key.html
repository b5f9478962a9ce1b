{% extends "layout.html" %}
{% block content %}
{% if vehicle.is_key_paired %}
<h1>Virtual key added</h1>
<p>You can return to Joulebook.</p>
{% else %}
<h1>Add a virtual key</h1>
<p>{{ domain }} asks for a key to {{ vehicle.name or vehicle.vin }}. On a phone, the Tesla app shows this step.</p>
<form method="post"><button class="primary">Approve</button></form>
{% endif %}
{% endblock %}
