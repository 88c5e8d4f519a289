.filters,
.filter-fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: end;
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
  }
  .filter-fields {
    margin: 0;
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
