/* The colours and type of LOOK.md, and their mapping to Bootstrap's variables. */
:root {
  color-scheme: light dark;
  --bar: #102c54;
  --on-bar: #fff;
  --on-bar-muted: #c9d7ec;
  --primary: #163e78;
  --on-primary: #fff;
  --accent: #ffb61f;
  --on-accent: #1f1600;
  --background: #eef1f5;
  --surface: #fff;
  --logo-background: #fff;
  --text: #131c2b;
  --text-muted: #4d596c;
  --outline: #717d90;
  --divider: #d8dee7;
  --success: #14663a;
  --success-tint: #dff3e6;
  --warning: #7a4b00;
  --warning-tint: #fff0cc;
  --danger: #ae2018;
  --danger-tint: #fde6e3;
  --info: #163e78;
  --info-tint: #e1ebfa;

  --bs-body-font-family: 'Fira Sans', system-ui, sans-serif;
  --bs-body-line-height: 1.45;
  --bs-body-bg: var(--surface);
  --bs-body-color: var(--text);
  --bs-emphasis-color: var(--text);
  --bs-secondary-color: var(--text-muted);
  --bs-secondary-bg: var(--divider);
  --bs-tertiary-bg: var(--background);
  --bs-border-color: var(--divider);
  --bs-border-radius: 8px;
  --bs-form-invalid-color: var(--danger);
  --bs-form-invalid-border-color: var(--danger);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --bar: #0c1d38;
    --primary: #a9c7f7;
    --on-primary: #0c1d38;
    --accent: #ffc247;
    --background: #0b1018;
    --surface: #171f2c;
    --text: #e8edf5;
    --text-muted: #a9b4c5;
    --outline: #7c889b;
    --divider: #2b3648;
    --success: #86dca8;
    --success-tint: #123222;
    --warning: #ffd27a;
    --warning-tint: #3a2a08;
    --danger: #ffb1a8;
    --danger-tint: #47150f;
    --info: #a9c7f7;
    --info-tint: #16294a;
  }
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  margin: 0;
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  font-size: 1.625rem;
}

h2 {
  font-size: 1.0625rem;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
  text-underline-offset: 0.18em;
}

.tone-neutral {
  --tone: var(--text-muted);
  --tint: var(--background);
}

.tone-info {
  --tone: var(--info);
  --tint: var(--info-tint);
}

.tone-success {
  --tone: var(--success);
  --tint: var(--success-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}

.tone-danger {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}

.secondary-text {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 400;
}

.numeric {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
