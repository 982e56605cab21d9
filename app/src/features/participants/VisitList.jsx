import { Fragment } from 'react';
import { View } from 'react-native';
import { isSuspected } from '../../../../protocol/visitAnswers.js';
import {
  Button,
  Card,
  Icon,
  Pill,
  Tappable,
  Text,
} from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { describeValue } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { StatusPill, SyncPill } from './pills.jsx';

function VisitRow({ visit, onPress }) {
  const words = useWords();
  const said = field => visit[field] && describeValue(field, visit, words);
  return (
    <Tappable onPress={onPress} style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="label">
            {said('examDate') ?? words.t('participants.noDate')}
          </Text>
          <StatusPill status={visit.status} />
          <SyncPill state={visit.syncState} />
        </View>
        <Text
          variant={isSuspected(visit) ? 'label' : 'body'}
          color={isSuspected(visit) ? 'error' : 'text'}
        >
          {said('conclusion') ?? words.t('participants.noConclusion')}
        </Text>
        <Text variant="small" color="muted">
          {[
            said('followUp'),
            said('examinerId'),
            visit.imageCount > 0 &&
              words.t('participants.imageCount', { count: visit.imageCount }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
}

/** The children stand at the end of the card. */
export function VisitList({ person, onOpen, onImages, children }) {
  const { t } = useWords();
  const { styles } = useTheme();
  const { visits, imageCount } = person;
  const pictured = visits.find(visit => visit.imageCount > 0) ?? visits[0];
  return (
    <Card
      icon="radar"
      title={t('participants.visits')}
      style={tw`gap-3`}
      right={
        <Pill label={t('participants.imageCount', { count: imageCount })} />
      }
    >
      {visits.map(visit => (
        <Fragment key={visit.id}>
          <VisitRow visit={visit} onPress={() => onOpen(visit)} />
          <View style={styles.divider} />
        </Fragment>
      ))}
      {pictured ? (
        <Button
          kind="secondary"
          icon="image-multiple-outline"
          label={t('participants.images')}
          onPress={() => onImages(pictured)}
        />
      ) : (
        <Text color="muted">{t('participants.noVisits')}</Text>
      )}
      {children}
    </Card>
  );
}
