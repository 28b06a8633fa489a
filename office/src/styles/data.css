.table-scroll {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--font-control);
  font-variant-numeric: tabular-nums;
}

.table :is(th, td) {
  padding: 12px;
  text-align: start;
}

.table :is(th, td):first-child {
  padding-left: 20px;
}

.table :is(th, td):last-child {
  padding-right: 20px;
}

.table :is(th, .button) {
  white-space: nowrap;
}

.table td {
  border-top: 1px solid var(--hairline);
}

.table tbody tr:hover {
  background: color-mix(in srgb, var(--inset) 55%, transparent);
}

.table :is(th, td)[data-align='end'] {
  text-align: end;
  white-space: nowrap;
}

.table [data-align='end'] > .inline {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

@container main (max-width: 880px) {
  .table :is(th, td) {
    padding-inline: 8px;
  }

  .table [data-align='end'] > .inline {
    flex-wrap: wrap;
    row-gap: 4px;
  }
}

.table-footer {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 12px 20px;
  border-top: 1px solid var(--hairline);
}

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
