import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  EmptyState,
  PendingScreen,
  Screen,
} from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { runSync } from '../../store/syncSlice.js';
import { problemCount } from './problemCount.js';
import { ProblemView } from './ProblemView.jsx';

/** The problem that was opened, and after it the next one that was not skipped. */
async function currentProblem({ problems, sync }, id, skipped) {
  const isDue = problem => problem && !skipped.includes(problem.id);
  const opened = await problems.get(id);
  const problem = isDue(opened)
    ? opened
    : (await problems.list(skipped.length + 1)).find(isDue);
  return { problem, left: problemCount(await sync.status()) };
}

export default function ConflictScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id } = route.params;
  const [skipped, setSkipped] = useState([]);
  const { data, error } = useLiveQuery(
    phone => currentProblem(phone, id, skipped),
    [id, skipped],
  );

  function upload() {
    dispatch(runSync('up'));
    navigation.goBack();
  }

  if (!data) return <PendingScreen error={error} />;
  const { problem, left } = data;
  if (!problem) {
    return (
      <Screen>
        <EmptyState
          icon="check-all"
          tone={left > 0 ? 'warning' : 'success'}
          title={
            left > 0 ? t('sync.skipped', { count: left }) : t('sync.noProblem')
          }
          text={t('sync.uploadNext')}
        >
          <Button
            icon="cloud-upload-outline"
            label={t('sync.upload')}
            onPress={upload}
          />
          <Button
            kind="plain"
            label={t('sync.backToSync')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ProblemView
      key={problem.id}
      problem={problem}
      left={left}
      onUpload={upload}
      onSkip={
        left > skipped.length + 1
          ? () => setSkipped([...skipped, problem.id])
          : null
      }
    />
  );
}
