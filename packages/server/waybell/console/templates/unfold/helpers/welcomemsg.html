{% load admin_urls %}
<div class="page-heading">
  <button type="button" class="sidebar-toggle material-symbols-outlined" aria-label="Menu" x-on:click="sidebarMobileOpen = !sidebarMobileOpen">menu</button>
  {% if page_admin and not cl and not page_admin.is_single_record %}
    <a href="{% url page_admin.opts|admin_urlname:'changelist' %}">{{ page_admin.get_page_title }}</a>
    <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
  {% endif %}
  <h1>{% firstof page_admin.page_title original object title %}</h1>
</div>
