.panel {
  --inset: clamp(14px, 2.5vw, 20px);
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--surface);
  overflow: clip;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  min-height: 56px;
  padding: 6px var(--inset);
  border-bottom: 1px solid var(--divider);
}

.panel-header h2 {
  display: flex;
  flex: 1 1 9rem;
  gap: 10px;
  padding-block: 8px;
  overflow-wrap: anywhere;
}

.panel-header h2 .bi {
  color: var(--primary);
}

.panel-header > .btn-text {
  margin-right: -10px;
}

.panel-body {
  padding: var(--inset);
}

.panel-body > :last-child {
  margin-bottom: 0;
}

.panel-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px var(--inset);
  border-top: 1px solid var(--divider);
  background: var(--surface);
}

.badge {
  padding: 4px 8px;
  border-radius: 4px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 500;
  line-height: 1.2;
  text-align: start;
  white-space: normal;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  padding: 4px 16px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
  overflow-wrap: anywhere;
}

.notice p {
  display: flex;
  flex: 1 1 14rem;
  gap: 10px;
  margin: 10px 0;
  font-weight: 500;
}

.notice p + * {
  margin-left: auto;
}

.notice .btn {
  --button-color: var(--tone);
  text-decoration: underline;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 20px;
  text-align: center;
}

.empty > .bi,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--info-tint);
  color: var(--info);
  font-weight: 700;
}

.empty > .bi {
  font-size: 1.375rem;
}

.empty p {
  max-width: 28rem;
  margin: 0;
}

.property-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 8.5rem), 1fr));
  gap: 12px 16px;
  margin: 0;
}

.property-list dd {
  margin: 0;
}

.steps {
  display: grid;
  gap: 16px;
  margin: 0;
  counter-reset: step;
}

.steps:not(.panel-body) {
  padding: 0;
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
}

.steps li::before {
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: var(--info-tint);
  color: var(--info);
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}
