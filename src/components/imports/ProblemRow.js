import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function ProblemRow({ problem: { rowNumber, columnName, message }, isError }) {
  const location = [rowNumber ? `Row ${rowNumber}` : 'Whole file', columnName];

  return (
    <ListRow
      title={location.filter(Boolean).join(' · ')}
      subtitle={message}
      subtitleLineCount={0}
      leading={
        isError ? (
          <IconBox icon="close-circle-outline" tone="danger" />
        ) : (
          <IconBox icon="alert-circle-outline" tone="warning" />
        )
      }
    />
  );
}
