@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  background: #55604c;
  -webkit-user-select: none;
  user-select: none;
}

.leaflet-tile {
  overflow: hidden;
}

.leaflet-tile > * {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Between whole zooms, tiles that only touch show seams. */
.pictures .leaflet-tile {
  min-width: 257px;
  min-height: 257px;
}

.boundaries path {
  fill: none;
  stroke: #ffe45c;
  stroke-width: calc(1.25px / var(--stretch));
  stroke-linejoin: round;
}

.label span {
  display: block;
  transform: translateY(-50%);
  color: white;
  font:
    700 14px/17px system-ui,
    sans-serif;
  text-align: center;
  white-space: pre-line;
  overflow-wrap: anywhere;
  text-shadow:
    0 0 2px black,
    0 0 2px black,
    0 0 4px black;
}

.me {
  box-sizing: border-box;
  border: 3px solid white;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 4px black;
}
