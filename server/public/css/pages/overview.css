.quick-search {
  position: relative;
  align-items: center;
}

.quick-search .bi {
  position: absolute;
  left: 14px;
  color: var(--text-muted);
}

.quick-search input {
  padding-left: 40px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: clamp(8px, 2vw, 16px);
}

@media (width >= 62rem) {
  .tiles {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}

.tile {
  display: grid;
  grid-row: span 3;
  grid-template: subgrid / minmax(0, 1fr) auto;
  gap: 0;
  padding: 14px var(--inset);
  color: var(--text);
  text-decoration: none;
}

.tile:hover {
  border-color: var(--primary);
}

.tile > span {
  grid-column: 1;
}

.tile .bi {
  display: grid;
  grid-area: 1 / 2 / span 3;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
  font-size: 1.25rem;
}

@media (width < 36rem) {
  .tile .bi {
    display: none;
  }
}

.tile-name {
  font-weight: 500;
}

.tile-value {
  color: var(--tone);
  font-size: 2rem;
  line-height: 1.25;
}

.chart {
  display: grid;
  gap: 14px;
  margin: 0;
}

.chart li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 12px;
}

.chart svg {
  grid-column: 1 / -1;
  width: 100%;
  height: 14px;
  border-radius: 4px;
  background: var(--background);
  fill: var(--primary);
}

.older-gaps summary {
  padding-inline: var(--inset);
  border-top: 1px solid var(--divider);
  outline-offset: -2px;
}
