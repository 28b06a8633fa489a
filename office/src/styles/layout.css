.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1280px;
  margin-inline: auto;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}

.header-text {
  display: grid;
  flex: 1 1 240px;
  gap: 2px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.header-text p {
  max-width: 110ch;
  text-wrap: pretty;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  max-width: 100%;
}

.inline[data-justify='end'] {
  justify-content: flex-end;
}

.inline[data-justify='between'] {
  justify-content: space-between;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.toolbar > .tabs + .search {
  flex: 1 1 260px;
}

/* The error below a field is as tall as the label above it. */
.toolbar > .field:has(.field-error) + .button {
  align-self: center;
}

.toolbar > .field {
  flex: 1 1 11em;
  max-width: 16em;
}

.columns > :only-child {
  grid-column: 1 / -1;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

@container main (min-width: 720px) {
  .columns:not([data-layout='aside']) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

/* In one column, the short summary comes before the long lists. */
@container main (width < 880px) {
  .columns[data-layout='aside'] > :last-child {
    order: -1;
  }
}

@container main (min-width: 880px) {
  .columns[data-layout='aside'] {
    grid-template-columns: minmax(0, 1fr) 360px;
  }
}

.card {
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 16px 20px 12px;
}

.card-header .header-text {
  flex-basis: 140px;
}

.card-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;
}

.card-header + .card-body {
  padding-top: 0;
}

.card-body > .detail-list:last-child {
  margin-bottom: -10px;
}

/* A table runs to the edges of its card. */
.card-body > .table-frame {
  margin-inline: -20px;
  border: 0;
  border-radius: 0;
  box-shadow: none;
}

.card-body > .table-frame:last-child {
  margin-bottom: -20px;
}

.card-body:first-child > .table-frame:first-child {
  margin-top: -20px;
}

.card .message {
  border: 0;
  box-shadow: none;
  padding-block: 16px;
}

.headline-card {
  display: grid;
  gap: 4px;
  padding: 28px;
  border-radius: var(--radius-large);
  color: var(--on-gradient);
  background:
    radial-gradient(circle at 96% 0, var(--gradient-overlay) 110px, transparent 111px),
    radial-gradient(circle at 3% 110%, var(--gradient-overlay) 80px, transparent 81px),
    linear-gradient(120deg, var(--headline-start), var(--headline-end));
  box-shadow: var(--shadow-raised);
}

.headline-figure {
  font-size: var(--font-figure);
  font-weight: 800;
  letter-spacing: -0.4px;
}
