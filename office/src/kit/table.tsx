import type { Key, ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from './empty-state';

/** A table with more columns shows each row as a labelled list on a phone. */
const MAX_PHONE_COLUMN_COUNT = 3;

export interface Column<Row> {
  header: string;
  /** Keeps `header` for screen readers only, as for a column of buttons. */
  isHeaderHidden?: boolean;
  /** `end` is for amounts and buttons. */
  align?: 'end';
  renderCell: (row: Row) => ReactNode;
}

export interface TableProps<Row> {
  /** The table's accessible name. */
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => Key;
  /** Without it, a table with no rows renders nothing. */
  empty?: EmptyStateProps;
  footer?: ReactNode;
}

/** Draws its own card, unless it is a direct child of `Card`. */
export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  empty,
  footer,
}: TableProps<Row>): ReactNode {
  if (rows.length === 0) return empty && <EmptyState {...empty} />;
  return (
    <div className="card table-frame">
      <div className="table-scroll" tabIndex={0}>
        <table
          className="table"
          aria-label={label}
          data-stackable={columns.length > MAX_PHONE_COLUMN_COUNT}
        >
          <thead>
            <tr>
              {columns.map(({ header, isHeaderHidden, align }) => (
                <th key={header} scope="col" className="capitals" data-align={align}>
                  <span className={isHeaderHidden ? 'visually-hidden' : undefined}>{header}</span>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr key={getRowKey(row)}>
                {columns.map(({ header, isHeaderHidden, align, renderCell }) => (
                  <td
                    key={header}
                    data-align={align}
                    data-label={isHeaderHidden ? undefined : header}
                  >
                    {renderCell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {footer && <div className="table-footer">{footer}</div>}
    </div>
  );
}
