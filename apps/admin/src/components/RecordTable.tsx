// The console's one table.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Loaded, Nothing, type Source } from './Loaded';
import { Press } from './Press';

export interface RecordColumn<Row> {
  /** A column of buttons has none. */
  heading?: string;
  cell: (row: Row) => ReactNode;
  numeric?: boolean;
}

interface RecordTableProps<Row> {
  source: Source<Row[]> & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  columns: RecordColumn<Row>[];
  /** Says what to do when there are no rows. */
  empty?: string;
  /** Where a click on the row leads. */
  linkOf?: (row: Row) => string;
}

/** A long list that came whole is still drawn a part at a time. */
const ROWS_AT_ONCE = 50;

const CELL = 'px-3 first:pl-5 last:pr-5';

const alignmentOf = ({ heading, numeric }: RecordColumn<never>) =>
  numeric || !heading ? 'text-right tabular-nums' : 'text-left';

export function RecordTable<Row extends { id: string | number }>({
  source,
  columns,
  empty,
  linkOf,
}: RecordTableProps<Row>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_ONCE);

  function showMore() {
    setShown(shown + ROWS_AT_ONCE);
    source.fetchNextPage?.();
  }

  const headings = columns.map((column, index) => (
    <th
      key={index}
      scope="col"
      className={`${CELL} py-3 font-semibold ${alignmentOf(column)}`}
    >
      {column.heading ?? <span className="sr-only">{t('common.actions')}</span>}
    </th>
  ));

  const lineOf = (row: Row) => (
    <tr
      key={row.id}
      className={`relative border-t border-line ${linkOf ? 'hover:bg-well/50' : ''}`}
    >
      {columns.map((column, index) => (
        <td key={index} className={`${CELL} py-2.5 ${alignmentOf(column)}`}>
          {linkOf && index === 0 ? (
            <Link
              to={linkOf(row)}
              className="block after:absolute after:inset-0"
            >
              {column.cell(row)}
            </Link>
          ) : (
            column.cell(row)
          )}
        </td>
      ))}
    </tr>
  );

  const tableOf = (rows: Row[]) => (
    <div className="relative overflow-x-auto">
      <table className="w-full">
        <thead className="text-label uppercase tracking-wide text-muted">
          <tr>{headings}</tr>
        </thead>
        <tbody>{rows.slice(0, shown).map(lineOf)}</tbody>
      </table>
      {(source.hasNextPage || rows.length > shown) && (
        <div className="border-t border-line p-3 text-center">
          <Press busy={source.isFetchingNextPage} onClick={showMore}>
            {t('common.more')}
          </Press>
        </div>
      )}
    </div>
  );

  return (
    <Loaded source={source}>
      {(rows) => (rows.length > 0 ? tableOf(rows) : <Nothing text={empty} />)}
    </Loaded>
  );
}
