/* Components of the console's own pages. */

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.narrow-page {
  max-width: 600px;
}
.medium-page {
  max-width: 880px;
}
.two-columns {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
}
.button-row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button-row > span {
  margin-left: 4px;
}
.introduction {
  line-height: 1.55;
  margin-bottom: 20px;
  max-width: 780px;
}
.number {
  font-variant-numeric: tabular-nums;
}
.no-wrap {
  white-space: nowrap;
}
.row-buttons {
  display: flex;
  gap: 20px;
}
.text-link,
#result_list tbody th a {
  color: var(--accent);
  cursor: pointer;
  font-weight: 500;
}
.text-link:hover {
  text-decoration: underline;
}

.console-button {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--separator);
  border-radius: 10px;
  color: var(--text-primary);
  cursor: pointer;
  display: inline-flex;
  font-weight: 500;
  gap: 6px;
  justify-content: center;
  min-height: 38px;
  padding: 0 14px;
  white-space: nowrap;
}
.console-button:hover {
  background: var(--surface-muted);
}
.console-button:disabled {
  cursor: progress;
  opacity: 0.6;
}
.console-button.is-primary,
.console-button.is-danger {
  background: var(--accent);
  border-color: transparent;
  color: var(--text-on-accent);
  font-weight: 600;
}
.console-button.is-danger {
  background: var(--critical);
}
.console-button.is-primary:hover,
.console-button.is-danger:hover {
  filter: brightness(0.92);
}
.console-button.is-destructive {
  color: var(--critical);
  margin-left: auto;
}

.panel {
  border: 1px solid var(--separator);
  border-radius: 14px;
  padding: 20px 24px;
}
.panel h2 {
  color: var(--text-primary);
  font-size: 16px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.panel:not(.stack) > h2 + p {
  margin-top: 4px;
}
.panel.is-flush {
  overflow: hidden;
  padding: 0;
}
.panel.is-flush figcaption {
  padding: 10px 16px;
}
.panel.is-caution {
  border-color: var(--caution);
}
.panel.is-caution h2 {
  color: var(--caution);
}
.panel.is-critical {
  border-color: var(--critical);
}
.panel.is-critical h2 {
  color: var(--critical);
}
.panel-heading {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  justify-content: space-between;
}

.notice,
.badge,
.icon-tile {
  background: var(--tint, var(--surface-muted));
  color: var(--tone, inherit);
}
.notice {
  border-radius: 12px;
  line-height: 1.5;
  padding: 12px 16px;
}
.badge {
  border-radius: 6px;
  font-size: 12px;
  font-weight: 600;
  padding: 3px 8px;
  white-space: nowrap;
}
.icon-tile.icon-tile {
  --tint: var(--accent-tint);
  --tone: var(--accent);
  border-radius: 10px;
  display: grid;
  flex: none;
  height: 36px;
  place-items: center;
  width: 36px;
}
.icon-tile.is-large {
  border-radius: 20px;
  font-size: 32px;
  height: 72px;
  width: 72px;
}
.badge.is-accent,
.badge.is-updated {
  --tint: var(--accent-tint);
  --tone: var(--accent);
}
.icon-tile.is-positive,
.badge.is-positive,
.badge.is-new {
  --tint: var(--positive-tint);
  --tone: var(--positive);
}
.icon-tile.is-caution,
.badge.is-caution,
.notice.is-caution {
  --tint: var(--caution-tint);
  --tone: var(--caution);
}
.badge.is-critical,
.notice.is-critical {
  --tint: var(--critical-tint);
  --tone: var(--critical);
}
form > .notice {
  margin-bottom: 16px;
}

.item-list > li,
.item-link {
  align-items: center;
  display: flex;
  gap: 14px;
}
.item-list > li {
  padding: 12px 0;
}
.item-list > li + li {
  border-top: 1px solid var(--separator);
}
.item-link,
.item-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.item-text > * {
  display: block;
}
.item-link:hover strong {
  color: var(--accent);
}

.console-table {
  margin-top: 8px;
  width: 100%;
}
.console-table:first-child {
  margin-top: -8px;
}
.console-table th {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
  text-align: left;
}
.console-table :is(th, td) {
  padding: 9px 16px 9px 0;
  vertical-align: baseline;
}
.console-table tbody tr {
  border-top: 1px solid var(--separator);
}
.console-table .row-number {
  width: 56px;
}
.console-table .record-name {
  min-width: 140px;
}

.statistics {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
}
.statistics > div {
  background: var(--surface-muted);
  border-radius: 14px;
  padding: 16px 20px;
}
.statistics dd {
  color: var(--text-primary);
  font-size: 28px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.4;
}
.statistics small {
  color: var(--text-secondary);
  font-size: 15px;
  font-weight: 500;
}

.form-field {
  margin-bottom: 20px;
}
.form-field > label {
  color: var(--text-primary);
  display: block;
  font-weight: 600;
  margin-bottom: 8px;
}
.field-help,
.field-error {
  font-size: 13px;
  margin-top: 6px;
}
.field-error {
  color: var(--critical);
  font-weight: 500;
}
.color-input {
  cursor: pointer;
  height: 38px;
  width: 64px;
}

.row-order {
  color: var(--text-secondary);
  display: flex;
  margin-left: -6px;
}
.row-order > * {
  border-radius: 8px;
  cursor: pointer;
  height: 38px;
  line-height: 38px;
  text-align: center;
  user-select: none;
  width: 32px;
}
.row-order > :hover {
  background: var(--surface-muted);
}
.row-order .drag-handle {
  cursor: move;
}
.row-order [data-is-disabled] {
  visibility: hidden;
}
