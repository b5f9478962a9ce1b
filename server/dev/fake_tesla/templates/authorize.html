{% extends "layout.html" %}
{% block content %}
<h1>Allow Joulebook access</h1>
<p>Any email works. A new one gets an account with seven sample cars.</p>
<form method="post">
  <label class="field">Tesla account email <input name="email" type="email" autocomplete="off" required /></label>
  <fieldset>
    <legend>Joulebook can read</legend>
    {% for scope, label in scope_labels.items() %}
    <label class="scope"><input type="checkbox" name="scope" value="{{ scope }}" checked /> {{ label }}</label>
    {% endfor %}
  </fieldset>
  <button class="primary" name="decision" value="allow">Allow</button>
  <button name="decision" value="deny" formnovalidate>Deny</button>
</form>
{% endblock %}
