.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  flex: none;
  gap: 8px;
  max-width: 100%;
  min-height: var(--control-height);
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: var(--radius-round);
  color: var(--tone);
  background: none;
  font-size: var(--font-control);
  font-weight: 700;
  text-align: center;
  cursor: pointer;
  transition:
    background-color 120ms,
    filter 120ms,
    scale 120ms;
}

.button:hover {
  background-color: var(--tone-tint);
  text-decoration: none;
}

.button:active {
  scale: 0.97;
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button[aria-busy='true'] {
  cursor: progress;
}

.button[data-size='small'] {
  min-height: var(--control-height-small);
  padding: 0 14px;
  font-size: var(--font-caption);
}

.button[data-variant='gradient'] {
  color: var(--on-gradient);
  background: linear-gradient(100deg, var(--button-start), var(--button-end)) border-box;
}

.button[data-variant='gradient'][data-tone='danger'] {
  background: linear-gradient(100deg, var(--danger-start), var(--danger-end)) border-box;
}

.button[data-variant='gradient']:hover {
  filter: brightness(1.1);
}

.button[data-variant='tinted'] {
  background-color: var(--tone-tint);
}

.button[data-variant='tinted']:hover {
  border-color: var(--tone);
}

.button[data-variant='outline'] {
  border-color: var(--field-border);
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--control-height);
  height: var(--control-height);
  padding: 0;
  border: 0;
  border-radius: var(--radius-round);
  color: var(--text);
  background: var(--neutral-tint);
  cursor: pointer;
}

.icon-button:hover {
  color: var(--primary);
  background: var(--primary-tint);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  width: fit-content;
  padding: 4px;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-large);
  background: var(--card);
}

.tab {
  min-height: var(--control-height-small);
  padding: 0 16px;
  border: 0;
  border-radius: var(--radius-round);
  color: var(--muted);
  background: none;
  font-size: var(--font-control);
  font-weight: 600;
  cursor: pointer;
}

.tab:hover {
  color: var(--text);
  background: var(--inset);
}

.tab[aria-selected='true'] {
  color: var(--on-primary);
  background: var(--primary);
}

@container main (max-width: 600px) {
  .tabs {
    width: 100%;
  }

  .tab {
    flex-grow: 1;
    padding-inline: 8px;
  }
}
