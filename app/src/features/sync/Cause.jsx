import { View } from 'react-native';
import { Banner, Text } from '../../components/index.js';
import { fieldLabel } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { alarmOf } from './alarms.js';
import { ADVICE } from './WayButtons.jsx';
import { causeKey, storyKey } from './wording.js';

// Nobody can pick these two, so their problem has a notice of its own.
const AUTHORS = ['editedBy', 'registeredBy'];

function FieldProblems({ fields }) {
  const words = useWords();
  const { t } = words;
  return Object.entries(fields ?? {}).map(([field, code]) => {
    const label = fieldLabel(field, words);
    // A field that no form shows has only its name in the code.
    if (label === field || AUTHORS.includes(field)) return null;
    return (
      <Banner
        key={field}
        tone="warning"
        title={label}
        text={t([`problems.${code}`, 'problems.invalid'])}
      />
    );
  });
}

/** What went wrong with a record, and what the officer should know before choosing. */
export function Cause({ problem }) {
  const { t } = useWords();
  const alarm = alarmOf(problem);
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t(causeKey(problem))}
        </Text>
        <Text variant="smallLabel" color="muted">
          {t(`fields.type.${problem.type}`)}
        </Text>
        {!alarm && (
          <Text variant="small" color="muted">
            {t(storyKey(problem))}
          </Text>
        )}
      </View>
      {alarm && (
        <Banner
          tone="danger"
          title={t(`sync.${alarm}.title`)}
          text={t(`sync.${alarm}.text`)}
        />
      )}
      <FieldProblems fields={problem.fields} />
      {problem.waysOut.includes('send_as_me') && (
        <Banner tone="warning" text={t('sync.unknownAuthor')} />
      )}
      {problem.waysOut.includes(ADVICE) && (
        <Banner text={t(`sync.way.${ADVICE}`)} />
      )}
    </>
  );
}
