/* A list card: the status stripe at the left, the badge at the top right and the date below it. */
.item-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.list-item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px 12px;
  padding: 10px var(--inset);
  box-shadow: inset 5px 0 var(--tone, transparent);
}

.list-item + .list-item {
  border-top: 1px solid var(--divider);
}

.list-item-main {
  flex: 1 1 9rem;
  min-width: 0;
}

.list-item:has(> form) .list-item-main {
  flex-basis: 16rem;
}

.list-item-end {
  display: grid;
  flex: none;
  justify-items: end;
  gap: 2px;
  max-width: 45%;
  text-align: end;
}

.row-actions {
  gap: 0;
  margin-inline: -10px;
}

.list-item-link {
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}

.list-item-link:hover {
  color: var(--primary);
  text-decoration: underline;
}

.list-item:has(.stretched-link):hover,
.data-table tbody tr:hover {
  background: color-mix(in srgb, var(--background) 55%, transparent);
}

/* A table on wide viewports, and a list of cards on narrow ones. */
.data-table {
  width: 100%;
  font-size: 0.9375rem;
}

.data-table thead th {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.data-table tbody tr {
  position: relative;
  border-top: 1px solid var(--divider);
}

.data-table tbody tr:has(:checked) {
  background: color-mix(in srgb, var(--info-tint) 55%, transparent);
}

.cell-checkbox {
  position: relative;
  z-index: 2;
}

.cell-main {
  overflow-wrap: anywhere;
}

.cell-status > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

@media (width >= 62rem) {
  .data-table :is(th, td) {
    max-width: 14rem;
    padding: 9px 10px;
  }

  .data-table tr > :first-child {
    padding-left: var(--inset);
    box-shadow: inset 5px 0 var(--tone, transparent);
  }

  .data-table tr > :last-child {
    padding-right: var(--inset);
  }

  .data-table tr > .cell-checkbox {
    width: 52px;
    padding: 0 0 0 8px;
  }

  .data-table .cell-main {
    width: 34%;
  }

  .cell-date {
    white-space: nowrap;
  }

  .data-table .cell-amount {
    padding-right: 24px;
    text-align: end;
  }
}

@media (width < 62rem) {
  .data-table thead {
    display: none;
  }

  .data-table,
  .data-table tbody {
    display: block;
  }

  .data-table tbody tr {
    display: grid;
    grid-auto-flow: dense;
    grid-template-columns: minmax(0, 1fr) fit-content(62%);
    gap: 2px 12px;
    padding: 12px var(--inset) 12px 18px;
    box-shadow: inset 5px 0 var(--tone, transparent);
  }

  .data-table tbody tr:first-child {
    border-top: 0;
  }

  .data-table tbody tr:has(.cell-checkbox) {
    padding-left: 52px;
  }

  .data-table tbody tr > * {
    grid-column: 1;
  }

  .data-table tbody tr > .cell-checkbox {
    position: absolute;
    inset: 2px auto auto 6px;
    grid-column: auto;
  }

  .data-table tbody tr > :is(.cell-main, .cell-wide) {
    grid-column: 1 / -1;
  }

  .data-table tbody tr > :is(.cell-status, .cell-amount) {
    grid-column: 2;
    text-align: end;
  }

  .cell-status {
    grid-row: 1;
  }

  .cell-status > div {
    flex-direction: column;
    align-items: end;
  }

  .cell-date > div {
    display: inline;
  }
}

.selection-bar {
  position: sticky;
  bottom: 0;
  z-index: 3;
}

/* Keeps the focused element from scrolling under the sticky bar. */
html:has(.selection-bar) {
  scroll-padding-bottom: 10rem;
}
