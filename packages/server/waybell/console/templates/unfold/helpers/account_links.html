<form class="account-menu" method="post" action="{% url 'admin:logout' %}">
  {% csrf_token %}
  <a href="{% url 'admin:password_change' %}">Change password</a>
  <button>Sign out</button>
</form>
