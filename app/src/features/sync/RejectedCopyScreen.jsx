import { Screen, Text } from '../../components/index.js';
import { useWords } from '../../utils/useWords.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { RecordFacts } from './RecordFacts.jsx';
import { describeRejection } from './wording.js';

export default function RejectedCopyScreen({ route }) {
  const words = useWords();
  const { copy } = route.params;
  return (
    <Screen top={copy.person && <PersonStrip person={copy.person} />}>
      <Text color="muted">{describeRejection(copy, words)}</Text>
      <RecordFacts
        title={words.t(`fields.type.${copy.type}`)}
        type={copy.type}
        record={copy.data}
      />
    </Screen>
  );
}
