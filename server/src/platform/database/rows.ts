/** The row of a statement that always returns one. */
export function singleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected a row');
  return row;
}
