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
  padding: 12px var(--cell-padding, 12px);
  text-align: start;
}

.table :is(th, td):where(:first-child) {
  padding-left: 20px;
}

.table :is(th, td):where(:last-child) {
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

.table :is(th, td):where([data-align='end']) {
  text-align: end;
  white-space: nowrap;
}

.table [data-align='end'] > .inline {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

@container main (min-width: 881px) {
  .table [data-align='end'] + :not([data-align]) {
    padding-left: 24px;
  }
}

@container main (max-width: 880px) {
  .table {
    --cell-padding: 8px;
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

@container main (max-width: 600px) {
  .table[data-stackable='false'] th {
    white-space: normal;
  }

  .table[data-stackable='true'] {
    &,
    tbody {
      display: block;
    }

    thead,
    td:empty,
    td:has(> .inline:empty) {
      display: none;
    }

    tr {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 8px;
      padding: 14px 20px;
    }

    tr + tr {
      border-top: 1px solid var(--hairline);
    }

    td {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      justify-content: flex-end;
      column-gap: 16px;
      padding: 0;
      border: 0;
      text-align: end;
      white-space: normal;
      overflow-wrap: anywhere;
    }

    td[data-label]::before {
      content: attr(data-label);
      margin-right: auto;
      color: var(--muted);
      text-align: start;
    }

    /* A first cell that is more than plain text is the row's title. */
    td:first-child:has(*) {
      justify-content: flex-start;
      text-align: start;

      &::before {
        content: none;
      }
    }

    :is(.button, .status-label, .nowrap) {
      white-space: normal;
    }
  }
}
