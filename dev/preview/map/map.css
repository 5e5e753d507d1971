.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  user-select: none;
}

.map > canvas,
.map-line {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.map-line {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-marker {
  position: absolute;
  cursor: pointer;
  will-change: translate;
}

.map-user-location {
  width: 12px;
  height: 12px;
  border: 2.5px solid #fff;
  border-radius: 50%;
  background: #0a84ff;
  box-shadow: 0 0 0 7px rgb(10 132 255 / 20%);
}
