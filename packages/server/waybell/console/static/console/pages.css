/* Styles that belong to a single page. */

.public-page {
  display: flex;
  flex-direction: column;
  font-size: 15px;
  gap: 16px;
  line-height: 1.5;
  overflow-wrap: anywhere;
  padding: 56px 4px;
}
.public-page h1,
.welcome h2 {
  color: var(--text-primary);
  font-size: 24px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.3;
}
/* Below 16px, iOS zooms in on a focused field. */
.public-page input,
.public-page .console-button {
  font-size: 16px;
  min-height: 46px;
  width: 100%;
}
.brand {
  align-items: center;
  color: var(--text-primary);
  display: flex;
  font-size: 20px;
  font-weight: 700;
  gap: 12px;
  margin-bottom: 16px;
}
.brand img {
  height: 44px;
}

.welcome p {
  margin-top: 2px;
}
.welcome progress {
  appearance: none;
  background: var(--separator);
  border-radius: 3px;
  display: block;
  height: 6px;
  margin: 16px 0 4px;
  overflow: hidden;
  width: 100%;
}
.welcome progress::-webkit-progress-bar {
  background: none;
}
.welcome progress::-webkit-progress-value {
  background: var(--accent);
}
.welcome progress::-moz-progress-bar {
  background: var(--accent);
}
.checklist {
  padding-block: 4px;
}
.checklist > li {
  flex-wrap: wrap;
  padding: 18px 0;
}
.checklist .item-text {
  min-width: 200px;
}
.checklist h3 {
  color: var(--text-primary);
  font-size: 15px;
  font-weight: 600;
}
.checklist .console-button {
  min-width: 148px;
}
.step-marker.step-marker {
  background: var(--surface-muted);
  border-radius: 50%;
  display: grid;
  font-weight: 600;
  height: 32px;
  place-items: center;
  width: 32px;
}
.step-marker.is-next {
  background: var(--accent);
  color: var(--text-on-accent);
}
.step-marker.is-done {
  background: var(--positive-tint);
  color: var(--positive);
}

.route-badge {
  border-radius: 6px;
  color: white;
  display: inline-block;
  font-size: 12px;
  font-weight: 700;
  height: 22px;
  line-height: 22px;
  margin-right: 10px;
  min-width: 30px;
  padding: 0 6px;
  text-align: center;
  vertical-align: middle;
}
.route-summary figure {
  align-self: start;
}
.route-summary,
.unknown-devices {
  margin-bottom: 24px;
}
.unknown-devices ul {
  max-height: 260px;
  overflow-y: auto;
}

.drawing {
  --line-color: var(--accent);
  background: var(--surface-muted);
  display: block;
  max-height: 360px;
  width: 100%;
}
.drawing polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.dark .drawing :is(.drawing-line, circle) {
  stroke: color-mix(in oklab, var(--line-color), white 30%);
}
.drawing-label {
  fill: var(--text-primary);
  font-size: 12px;
}
.drawing-casing {
  stroke: var(--surface);
  stroke-width: 9;
}
.drawing-line {
  stroke: var(--line-color);
  stroke-width: 5;
}
.drawing-line.is-dashed {
  stroke-dasharray: 1 9;
}
.drawing circle {
  fill: var(--surface);
  stroke: var(--line-color);
  stroke-width: 2.5;
}
.drawing-number {
  fill: var(--text-primary);
  font-size: 10px;
  font-weight: 700;
  text-anchor: middle;
}
.drawing-scale {
  fill: var(--text-secondary);
  font-size: 12px;
}
.drawing-scale path {
  fill: none;
  stroke: var(--text-secondary);
  stroke-width: 1.5;
}

#route_stops-data {
  counter-reset: stop;
}
/* The same numbers as in the drawing. */
#route_stops-data td.field-stop {
  padding-left: 36px;
  position: relative;
}
#route_stops-data td.field-stop::after {
  content: counter(stop);
  counter-increment: stop;
  font-weight: 600;
  left: 0;
  position: absolute;
  text-align: right;
  bottom: 21px;
  width: 28px;
}

#id_days {
  flex-flow: row wrap;
  gap: 8px 20px;
  padding-top: 9px;
}
.stop-times li {
  align-items: center;
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 280px) 110px;
  margin-left: 6px;
  padding: 4px 0 4px 22px;
  position: relative;
}
.stop-times li::before,
.stop-times li::after {
  content: '';
  position: absolute;
}
.stop-times li::before {
  background: var(--accent);
  inset: 0 auto 0 -1px;
  width: 2px;
}
.stop-times li:first-child::before {
  top: 50%;
}
.stop-times li:last-child::before {
  bottom: 50%;
}
.stop-times li::after {
  background: var(--surface);
  border: 2px solid var(--accent);
  border-radius: 50%;
  height: 12px;
  left: -6px;
  width: 12px;
}

.key-guide {
  align-items: start;
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  margin-top: 12px;
}
.key-guide figure {
  font-size: 12px;
  text-align: center;
  width: 164px;
}
.key-guide img {
  border-radius: 10px;
}
.numbered-list {
  flex: 1 1 320px;
  list-style: decimal;
  padding-left: 20px;
}
.numbered-list li {
  margin-bottom: 12px;
  padding-left: 4px;
}
.copy-field {
  display: flex;
  gap: 8px;
}
.numbered-list .copy-field {
  margin-top: 8px;
}
.copy-field input {
  background: var(--surface-muted);
  border-radius: 10px;
  color: var(--text-primary);
  flex: 1;
  font-family: var(--font-mono);
  font-size: 13px;
  min-width: 0;
  padding: 0 12px;
  text-overflow: ellipsis;
}
