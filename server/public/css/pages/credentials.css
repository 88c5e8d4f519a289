.office-key {
  flex: 1 1 28rem;
  padding: 10px 14px;
  border: 1px dashed var(--outline);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  font-size: 1rem;
  word-break: break-all;
  user-select: all;
}

.setup {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 40px;
}

.setup > .stack {
  flex: 1 1 20rem;
}

.setup-code {
  width: min(100%, 30rem);
  aspect-ratio: 1;
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 8px;
}
