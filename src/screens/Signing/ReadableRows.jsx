import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import ReadableFacts from './ReadableFacts.jsx';

/** One of the PDF's tables, with each row's columns stacked to fit a phone. */
export default function ReadableRows({ columns: [first, ...others], rows }) {
  const factsOf = (row) => others.map((column) => ({ ...column, value: row[column.key] })).filter(({ value }) => value);
  return rows.map((row, at) => (
    <Fragment key={at}>
      {at > 0 && <Divider />}
      <ReadableFacts headline={row[first.key]} facts={factsOf(row)} />
    </Fragment>
  ));
}
