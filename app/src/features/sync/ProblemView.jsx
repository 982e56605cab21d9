import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Screen } from '../../components/index.js';
import { ReopenQuestion } from '../forms/ReopenQuestion.jsx';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { Cause } from './Cause.jsx';
import { Comparison } from './Comparison.jsx';
import { RecordFacts } from './RecordFacts.jsx';
import { useWaysOut } from './useWaysOut.js';
import { WayButtons } from './WayButtons.jsx';

export function ProblemView({ problem, left, onUpload, onSkip }) {
  const { t } = useTranslation();
  const { take, settle } = useWaysOut(problem, onUpload);
  const [reopening, setReopening] = useState(false);
  const { person, server, type, local } = problem;
  return (
    <Screen
      top={
        person && (
          <PersonStrip
            person={person}
            right={left > 1 && <Pill label={t('sync.left', { count: left })} />}
          />
        )
      }
      footer={
        <WayButtons
          problem={problem}
          onTake={way => (way === 'reopen' ? setReopening(true) : take(way))}
        />
      }
    >
      <Cause problem={problem} />
      {server ? (
        <Comparison problem={problem} />
      ) : (
        <RecordFacts title={t('sync.ourCopy')} type={type} record={local} />
      )}
      {onSkip && (
        <Button kind="plain" label={t('sync.skip')} onPress={onSkip} />
      )}
      {reopening && (
        <ReopenQuestion
          onDismiss={() => setReopening(false)}
          onReopen={reason => {
            setReopening(false);
            return settle('reopen', { reason });
          }}
        />
      )}
    </Screen>
  );
}
