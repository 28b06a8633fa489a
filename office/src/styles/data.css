.two-line {
  display: inline-grid;
}

.detail-list > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
  font-size: var(--font-control);
}

.detail-list > div + div {
  border-top: 1px solid var(--hairline);
}

.detail-list dt {
  flex: none;
  max-width: 50%;
  color: var(--muted);
}

.detail-list dd {
  min-width: 0;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: end;
  overflow-wrap: anywhere;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.figure {
  display: grid;
  flex: 1 1 140px;
  align-content: start;
  gap: 2px;
  min-width: fit-content;
  padding: 16px 20px;
}

.card .figure {
  padding: 12px 16px;
  border: 0;
  border-radius: var(--radius-field);
  background: var(--inset);
  box-shadow: none;
}

.figure-value {
  color: var(--tone, var(--text));
  font-size: var(--font-title);
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.3px;
  overflow-wrap: anywhere;
}

.status-label {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--radius-round);
  color: var(--tone);
  background: var(--tone-tint);
  font-size: var(--font-small);
  font-weight: 600;
  white-space: nowrap;
}

@media (max-width: 360px) {
  .status-label {
    white-space: normal;
  }
}

.icon-disc {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-round);
  color: var(--tone);
  background: var(--tone-tint);
}

.icon-disc[data-size='large'] {
  width: 64px;
  height: 64px;
}
