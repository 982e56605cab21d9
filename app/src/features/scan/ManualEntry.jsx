import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLookupId } from '../../../../protocol/identifiers.js';
import { Banner, Button, Card, TextField } from '../../components/index.js';

/** `trouble` is why the camera cannot be used, if it cannot: 'denied' or 'failed'. */
export function ManualEntry({ trouble, onId }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);

  function find() {
    const read = parseLookupId(typed);
    setProblem(read.problem);
    return read.value && onId(read.value);
  }

  return (
    <Card>
      {trouble && <Banner tone="warning" text={t(`scan.camera.${trouble}`)} />}
      <TextField
        label={t('fields.label.programId')}
        error={problem && t(`problems.${problem}`)}
        inputMode="numeric"
        enterKeyHint="search"
        autoFocus={!trouble}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={find}
      />
      <Button icon="magnify" label={t('scan.find')} onPress={find} />
    </Card>
  );
}
