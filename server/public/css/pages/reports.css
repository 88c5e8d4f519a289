.filters,
.filter-fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 8px 12px;
}

.filters {
  padding-block: 12px 16px;
}

.filter-fields {
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  margin-bottom: 8px;
}

@media (width >= 48rem) {
  .filters [open] summary {
    display: none;
  }
}

@media (width >= 75rem) {
  .filters {
    grid-template-columns: minmax(0, 1fr) 39rem auto;
    padding-bottom: 4px;
  }

  .filter-fields {
    margin: 0;
  }

  /* The height of a field's label. */
  .filters .actions {
    margin-top: calc(0.9375lh + 4px);
  }
}

.date-ranges {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  font-size: 0.875rem;
  line-height: 44px;
}

.date-ranges [aria-current] {
  font-weight: 700;
  text-decoration: none;
}

@media (width < 36rem) {
  .tabs {
    display: grid;
    flex-grow: 1;
    grid-template-columns: 1fr 1fr;
    line-height: 1.2;
    text-align: center;
  }
}

.totals {
  display: grid;
  margin: 0;
  line-height: 1.3;
}

@media (width >= 62rem) {
  .totals {
    text-align: end;
  }
}

.is-replaced {
  color: var(--text-muted);
}

.is-replaced .cell-amount {
  font-weight: 400;
  text-decoration: line-through;
}

/* Shows the selection bar while any row is selected, and the mark-all bar otherwise. */
[data-selection]:not(:has([name='ids']:checked)) .selection-bar,
[data-selection]:has([name='ids']:checked) + .mark-all-bar {
  display: none;
}
