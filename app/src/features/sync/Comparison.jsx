import { View } from 'react-native';
import { Card, Icon, Text, TightText } from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { describeValue, fieldLabel } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { disputesSuspicion } from './alarms.js';
import { RecordFacts } from './RecordFacts.jsx';

const SIDES = ['local', 'server'];

function Difference({ field, problem, isGrave }) {
  const words = useWords();
  const { t } = words;
  const { ground, ink } = useTheme().tones[isGrave ? 'danger' : 'warning'];
  // Only a hash of the national ID is kept, so there are no digits to show.
  const valueAt = side =>
    field === 'nationalIdHash'
      ? t(side === 'local' ? 'sync.thisNumber' : 'sync.otherNumber')
      : describeValue(field, problem[side], words);
  return (
    <View testID={`differs-${field}`} style={tw`gap-1`}>
      <View style={tw`flex-row items-center gap-1`}>
        <Text variant="smallLabel" style={tw`flex-1`}>
          {fieldLabel(field, words)}
        </Text>
        <Icon name="not-equal-variant" size={16} color={ink} />
        <Text variant="small" color={ink}>
          {t('sync.differs')}
        </Text>
      </View>
      <View style={tw`flex-row gap-2`}>
        {SIDES.map(side => (
          <View
            key={side}
            style={[
              tw`flex-1 rounded-xl px-2 py-1.5`,
              { backgroundColor: ground },
            ]}
          >
            <Text
              variant="label"
              color={ink}
              accessibilityHint={t(`sync.${side}`)}
            >
              {valueAt(side)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The differences side by side, the gravest first, and then what the copies share. */
export function Comparison({ problem }) {
  const { t } = useWords();
  const { type, local, differences } = problem;
  const isGrave = field =>
    field === 'nationalIdHash' ||
    (field === 'conclusion' && disputesSuspicion(problem));
  const ordered = [
    ...differences.filter(isGrave),
    ...differences.filter(field => !isGrave(field)),
  ];
  return (
    <>
      {ordered.length > 0 && (
        <Card style={tw`gap-2 p-3`}>
          <TightText>
            <View style={tw`flex-row gap-2`}>
              {SIDES.map(side => (
                <View key={side} style={tw`flex-1 flex-row items-center gap-1`}>
                  <Icon
                    name={side === 'local' ? 'cellphone' : 'cloud-outline'}
                    size={20}
                  />
                  <Text variant="label" style={tw`shrink`}>
                    {t(`sync.${side}`)}
                  </Text>
                </View>
              ))}
            </View>
            {ordered.map(field => (
              <Difference
                key={field}
                field={field}
                problem={problem}
                isGrave={isGrave(field)}
              />
            ))}
          </TightText>
        </Card>
      )}
      <RecordFacts
        title={t('sync.same')}
        type={type}
        record={local}
        except={differences}
      />
    </>
  );
}
