.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-field);
  color: var(--tone);
  background: var(--tone-tint);
  font-size: var(--font-control);
}

.banner-text {
  display: grid;
  flex: 1 1 50%;
  min-width: 0;
  overflow-wrap: anywhere;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  overflow-wrap: anywhere;
  text-align: center;
}

.message p {
  max-width: 52ch;
}

.message .button {
  margin-top: 8px;
}

.loading {
  display: grid;
  place-items: center;
  padding: 48px;
  color: var(--primary);
  font-size: var(--font-figure);
}

.spinner {
  flex: none;
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: var(--radius-round);
  animation: spin 800ms linear infinite;
}

.progress {
  width: 100%;
  height: 20px;
  accent-color: var(--primary);
}

/* A dialog can be rendered inside a table cell, whose text styles it must not inherit. */
.dialog {
  width: min(100% - 32px, 500px);
  max-width: none;
  padding: 24px;
  overflow: hidden auto;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-large);
  color: var(--text);
  background: var(--card);
  box-shadow: var(--shadow-raised);
  font-size: var(--font-body);
  font-weight: 400;
  text-align: start;
  white-space: normal;
  text-wrap: pretty;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.dialog-title {
  font-size: var(--font-title);
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.3px;
}

.dialog-title + p {
  margin-top: 6px;
}

@media (max-width: 360px) {
  .dialog {
    width: calc(100% - 16px);
    padding-inline: 16px;
  }

  .dialog-title {
    font-size: var(--font-section);
  }
}

.toast-region {
  position: fixed;
  inset: auto 24px 24px auto;
  z-index: 1;
  max-width: min(420px, 100% - 48px);
  border-radius: var(--radius-field);
  background: var(--card);
  pointer-events: none;
}

.toast-region .banner {
  box-shadow: var(--shadow-raised);
  font-weight: 600;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
