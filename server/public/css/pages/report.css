.line-items {
  width: 100%;
  margin-bottom: 4px;
}

.line-items :is(th, td) {
  padding: 10px 0 10px var(--inset);
}

.line-items th {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 400;
}

.line-items td {
  border-top: 1px solid var(--divider);
  overflow-wrap: anywhere;
}

.line-items tr > :first-child {
  width: 50%;
}

.line-items tr > :last-child {
  padding-right: var(--inset);
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 13rem), 1fr));
  gap: 12px;
}

.photos figure {
  margin: 0;
}

.photos a {
  display: block;
  margin-bottom: 4px;
}

.photos img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  background: var(--background);
  object-fit: contain;
}

.list-item[aria-current] {
  background: color-mix(in srgb, var(--background) 55%, transparent);
}
