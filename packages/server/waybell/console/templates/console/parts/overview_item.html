<li>
  <a class="item-link" href="{{ item.url }}">
    <span class="icon-tile {{ tone }} material-symbols-outlined" aria-hidden="true">{{ item.icon }}</span>
    <span class="item-text"><strong>{{ item.title }}</strong><span>{{ item.description }}</span></span>
    <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
  </a>
</li>
