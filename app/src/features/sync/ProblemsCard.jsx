import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Pill } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { tw } from '../../theme/index.js';
import { alarmOf } from './alarms.js';
import { RecordRow } from './RecordRow.jsx';
import { SamePeople } from './SamePeople.jsx';
import { causeKey } from './wording.js';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

function ProblemRow({ problem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alarm = alarmOf(problem);
  return (
    <RecordRow
      person={problem.person}
      type={problem.type}
      tone={alarm ? 'danger' : 'warning'}
      note={t(alarm ? `sync.${alarm}.title` : causeKey(problem))}
      onPress={() => navigation.navigate('Conflict', { id: problem.id })}
    />
  );
}

/** Conflicts, refusals and failed images. */
export function ProblemsCard({ total }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { data: problems = [] } = useLiveQuery(
    phone => phone.problems.list(limit),
    [limit],
  );
  if (total === 0) return null;

  return (
    <Card
      testID="problems"
      title={t('sync.problems')}
      right={<Pill tone="warning" label={String(total)} />}
      style={tw`gap-2`}
    >
      <SamePeople />
      {problems.map(problem => (
        <ProblemRow key={problem.id} problem={problem} />
      ))}
      {total > limit && (
        <Button
          kind="plain"
          label={t('sync.showMore')}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Card>
  );
}
