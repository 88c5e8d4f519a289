.page-container {
  width: 100%;
  max-width: 78rem;
  margin-inline: auto;
  padding-inline: clamp(12px, 3vw, 24px);
}

.page {
  padding-block: 24px 48px;
}

.page-narrow {
  max-width: 48rem;
}

main:focus-visible {
  outline: none;
}

.stack,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  align-content: start;
  gap: 16px;
}

@media (width >= 62rem) {
  .columns {
    grid-template-columns: minmax(0, 1.75fr) minmax(0, 1fr);
  }

  .columns-equal {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: stretch;
  }
}

.full-width {
  grid-column: 1 / -1;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
  overflow-wrap: anywhere;
}

.page-header p {
  margin: 4px 0 0;
  color: var(--text-muted);
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-top: -16px;
  font-weight: 500;
  text-decoration: none;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.actions > form {
  display: grid;
}

@media (width < 36rem) {
  .actions > * {
    flex-grow: 1;
  }
}

.skip-link {
  padding: 12px 24px;
  background: var(--surface);
  font-weight: 700;
}

.top-bar {
  --focus: var(--on-bar);
  background: var(--bar);
  color: var(--on-bar);
}

.top-bar .page-container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 32px;
}

.top-bar :is(a, button) {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 60px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--on-bar-muted);
  font-weight: 500;
  text-decoration: none;
}

.top-bar :is(a, button):is(:hover, [aria-current]) {
  color: var(--on-bar);
}

.top-bar :is(a, button):focus-visible,
.skip-link:focus-visible {
  outline-offset: -4px;
}

.top-bar .brand {
  gap: 10px;
  padding: 0;
  color: var(--on-bar);
  font-size: 1.25rem;
  font-weight: 700;
}

.top-bar nav {
  display: flex;
  flex-wrap: wrap;
}

.top-bar nav [aria-current] {
  box-shadow: inset 0 -3px var(--on-bar);
}

.top-bar-end {
  display: flex;
  margin-inline: auto -12px;
}

@media (width < 68rem) {
  .top-bar .page-container {
    column-gap: 0;
  }

  .top-bar :is(a, button) {
    min-height: 52px;
  }

  .top-bar nav {
    order: 1;
    flex: 1 0 100%;
    margin-inline: -12px;
  }

  .top-bar nav a {
    flex: 1 1 auto;
    justify-content: center;
  }
}

@media (width < 44rem) {
  .top-bar nav a {
    flex-direction: column;
    gap: 0;
    padding: 0 2px 4px;
    font-size: 0.8125rem;
  }

  .top-bar nav .bi {
    font-size: 1.125rem;
  }

  .top-bar-end :is(a, button) {
    font-size: 0.875rem;
  }

  .top-bar-end .bi {
    display: none;
  }
}

@media print {
  body {
    background: none;
  }
}
