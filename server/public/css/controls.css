:focus-visible,
:is(.btn, .form-check-input):focus-visible {
  outline: 2px solid var(--focus, var(--primary));
  outline-offset: 2px;
  box-shadow: none;
}

.btn {
  --button-background: transparent;
  --button-color: var(--primary);
  --button-border: var(--button-background);
  --bs-btn-font-weight: 700;
  --bs-btn-line-height: 1.2;
  --bs-btn-padding-x: 16px;
  --bs-btn-bg: var(--button-background);
  --bs-btn-color: var(--button-color);
  --bs-btn-border-color: var(--button-border);
  --bs-btn-hover-bg: color-mix(in srgb, var(--button-background), var(--button-color) 9%);
  --bs-btn-hover-color: var(--button-color);
  --bs-btn-hover-border-color: var(--button-border);
  --bs-btn-active-bg: color-mix(in srgb, var(--button-background), var(--button-color) 18%);
  --bs-btn-active-color: var(--button-color);
  --bs-btn-active-border-color: var(--button-border);
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
}

.btn-accent {
  --button-background: var(--accent);
  --button-color: var(--on-accent);
}

.btn-filled {
  --button-background: var(--primary);
  --button-color: var(--on-primary);
}

.btn-outlined {
  --button-background: var(--surface);
  --button-border: var(--outline);
}

.btn-text {
  --bs-btn-padding-x: 10px;
  --bs-btn-font-size: 0.9375rem;
}

.btn-destructive {
  --button-background: var(--danger);
  --button-color: var(--surface);
}

.btn-destructive-outlined {
  --button-color: var(--danger);
  --button-border: var(--outline);
}

.form-label {
  display: block;
  margin-bottom: 4px;
  font-size: 0.9375rem;
  font-weight: 500;
}

.form-control,
.form-select {
  min-height: 44px;
  border-color: var(--outline);
}

:is(.form-control, .form-select):is(:focus, :focus-within),
:is(.form-control, .form-select).is-invalid:focus {
  border-color: var(--primary);
  outline: 2px solid var(--primary);
  outline-offset: -1px;
  box-shadow: none;
}

.form-control[type='file'] {
  line-height: 30px;
}

.form-control::file-selector-button {
  color: var(--primary);
  font-weight: 700;
}

.form-select {
  --bs-form-select-bg-img: url('../images/chevron.svg');
  text-overflow: ellipsis;
}

.invalid-feedback {
  display: block;
  font-weight: 500;
}

.form-check-input,
.form-check-input:focus {
  width: 20px;
  height: 20px;
  margin: 0;
  border: 2px solid var(--outline);
  box-shadow: none;
}

.form-check-input[type='checkbox']:is(:checked, :indeterminate) {
  border-color: var(--primary);
  background-color: var(--bar);
}

.checkbox-label {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-width: 44px;
  min-height: 44px;
  cursor: pointer;
}

summary {
  padding-block: 10px;
  color: var(--primary);
  font-weight: 700;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.tabs a {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 clamp(4px, 1.5vw, 16px);
  border-radius: 8px;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

.tabs a:hover {
  background: var(--background);
}

.tabs a[aria-current] {
  background: var(--info-tint);
  color: var(--info);
  font-weight: 700;
}

.logo {
  max-width: min(100%, 16rem);
  max-height: 6rem;
  padding: 8px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--logo-background);
}
