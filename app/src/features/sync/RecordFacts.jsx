import { contentFields } from '../../../../protocol/entities.js';
import { Card, FactGrid } from '../../components/index.js';
import { describeField } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';

const fieldsWorthShowing = (type, record) =>
  [...contentFields(type), ...(record.status ? ['status'] : [])].filter(
    field =>
      field === 'deletedAt' ? record.deletedAt : field !== 'nationalIdHash',
  );

/** One copy of a record, read-only. */
export function RecordFacts({ title, type, record, except = [] }) {
  const words = useWords();
  const facts = fieldsWorthShowing(type, record)
    .filter(field => !except.includes(field))
    .map(field => describeField(field, record, words));
  return (
    // A keyboard needs a stop here, to scroll a screen that has no other.
    <Card title={title} tabIndex={0}>
      <FactGrid facts={facts} />
    </Card>
  );
}
