.welcome {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

@media (width >= 62rem) {
  .welcome {
    grid-template: 1fr auto / minmax(0, 1.15fr) minmax(0, 1fr);
  }

  .welcome > form {
    grid-row: span 2;
  }
}

.hero {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: clamp(20px, 4vw, 40px);
  padding-bottom: 0;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--bar);
  color: var(--on-bar);
}

.hero h1 {
  font-size: clamp(1.625rem, 4vw, 2.375rem);
  line-height: 1.15;
  text-wrap: balance;
}

.hero p {
  color: var(--on-bar-muted);
  font-size: 1.0625rem;
}

.hero img {
  max-width: 100%;
  height: auto;
  margin: auto auto 0;
}

.sign-in {
  justify-self: center;
  width: min(100%, 27rem);
  margin-top: 6vh;
}
