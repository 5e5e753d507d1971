/* The app's colours, and the frame around every page. These rules are unlayered, so they outrank unfold's. */

@import url('components.css');
@import url('pages.css');

:root {
  --accent: var(--color-primary-600);
  --accent-tint: var(--color-primary-100);
  --text-on-accent: white;
  --surface: white;
  --surface-muted: var(--color-base-100);
  --separator: var(--color-base-200);
  --text-primary: var(--color-base-950);
  --text-secondary: var(--color-base-500);
  --positive: #187a36;
  --positive-tint: #e5f6ea;
  --caution: #a15200;
  --caution-tint: #fff1de;
  --critical: #c9241b;
  --critical-tint: #ffebea;
}
:root.dark {
  color-scheme: dark;
  --accent: var(--color-primary-500);
  --accent-tint: var(--color-primary-900);
  --text-on-accent: var(--color-primary-950);
  --surface: var(--color-base-900);
  --surface-muted: var(--color-base-800);
  --separator: var(--color-base-700);
  --text-primary: white;
  --text-secondary: var(--color-base-400);
  --positive: #4cdb73;
  --positive-tint: #17351f;
  --caution: #ffb340;
  --caution-tint: #3a2a10;
  --critical: #ff7b72;
  --critical-tint: #3a1a1a;
}

strong {
  color: var(--tone, var(--text-primary));
  font-weight: 600;
}
code {
  background: var(--surface-muted);
  border-radius: 6px;
  color: var(--text-primary);
  font-size: 13px;
  overflow-wrap: anywhere;
  padding: 2px 6px;
}

.page-heading {
  align-items: center;
  display: flex;
  flex: 1;
  font-size: 16px;
  gap: 6px;
  margin-right: 12px;
  min-width: 0;
  white-space: nowrap;
}
.page-heading a:hover {
  color: var(--accent);
}
.page-heading h1 {
  color: var(--text-primary);
  font-weight: 600;
  overflow: hidden;
  text-overflow: ellipsis;
}
.sidebar-toggle {
  cursor: pointer;
  padding: 12px 10px 12px 0;
}
#header-inner .button-row {
  flex-wrap: nowrap;
}
#nav-sidebar-apps li > a {
  height: 34px;
}
/* Only the icons fit beside the heading. Screen readers still get the text. */
@media (width < 34rem) {
  #header-inner .console-button {
    font-size: 0;
    gap: 0;
    min-height: 44px;
  }
}
@media (width >= 80rem) {
  .sidebar-toggle.sidebar-toggle {
    display: none;
  }
}

.organization-menu {
  background: var(--surface);
  border: 1px solid var(--separator);
  border-radius: 12px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 16%);
  left: 12px;
  padding: 4px;
  position: absolute;
  top: 70px;
  width: 264px;
  z-index: 50;
}
.account-menu {
  padding: 0 4px;
}
.account-menu > :is(a, button),
.organization-menu button {
  align-items: center;
  border-radius: 8px;
  cursor: pointer;
  display: flex;
  justify-content: space-between;
  padding: 10px 12px;
  text-align: left;
  width: 100%;
}
.account-menu > :hover,
.organization-menu button:hover {
  background: var(--separator);
}
.organization-menu button[aria-current] {
  color: var(--accent);
  font-weight: 600;
}

.submit-bar {
  background: var(--surface);
  border-top: 1px solid var(--separator);
  bottom: 0;
  padding: 13px 16px;
  position: sticky;
  z-index: 40;
}
.submit-bar > div {
  margin-inline: auto;
}

.empty-state {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--separator);
  border-radius: 10px;
  display: flex;
  flex-direction: column;
  padding: 72px 24px;
  text-align: center;
}
.empty-state h2 {
  color: var(--text-primary);
  font-size: 20px;
  font-weight: 700;
  margin: 20px 0 6px;
}
.empty-state p {
  margin-bottom: 20px;
  max-width: 420px;
  text-wrap: balance;
}

.select2-container.select2-container--admin-autocomplete {
  width: 100% !important; /* select2 sets the width inline. */
}
input[type='date'],
input[type='time'],
input[type='number'] {
  max-width: 200px;
}

/* unfold's own choices here have too little contrast with Waybell's colours. */
#changelist-actions > div {
  background: var(--color-primary-600);
}
.dark .text-primary-600 {
  color: var(--accent);
}
input:is([type='checkbox'], [type='radio']):not(:checked) {
  border-color: var(--color-base-400);
}
.dark input:is([type='checkbox'], [type='radio']):not(:checked) {
  border-color: var(--color-base-500);
}
