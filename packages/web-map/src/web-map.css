/* The map's marks, in the theme's colour variables. */

.web-map {
  position: absolute;
  inset: 0;
  /* Leaflet's panes would otherwise rise above the page's sheets. */
  z-index: 0;
}

.web-map .leaflet-bottom {
  bottom: var(--covered);
}

.web-map.leaflet-container .leaflet-control-attribution {
  margin: 0 20px 2px;
  border-radius: 4px;
  background: rgb(var(--card) / 0.85);
  color: rgb(var(--muted));
  font-size: 10px;
}

.web-map .leaflet-control-attribution a {
  color: inherit;
  text-decoration: underline;
}

.map-mark {
  box-sizing: border-box;
  border: 3px solid white;
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(var(--scrim) / 0.3);
}

.map-me {
  background: rgb(var(--info));
  box-shadow: 0 0 0 14px rgb(var(--info) / 0.18);
}

.map-pickup {
  background: rgb(var(--brand));
}

.map-dropoff {
  border-radius: 5px;
  background: rgb(var(--scrim));
}

.map-route-edge {
  stroke: rgb(var(--card));
  stroke-width: 8;
}

.map-route {
  stroke: rgb(var(--action));
  stroke-width: 4.5;
}

.map-trail {
  stroke: rgb(var(--info));
  stroke-width: 3;
}

.map-outline {
  fill: rgb(var(--brand));
  fill-opacity: 0.12;
  stroke: rgb(var(--action));
  stroke-width: 2;
}

.map-waiting {
  fill: rgb(var(--brand));
  fill-opacity: 1;
  stroke: white;
}
