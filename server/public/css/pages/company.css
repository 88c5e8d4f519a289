.logo {
  max-width: min(100%, 16rem);
  max-height: 6rem;
  padding: 8px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--logo-background);
}
