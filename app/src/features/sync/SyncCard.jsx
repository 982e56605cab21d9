import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatInstant } from '../../../../protocol/dates.js';
import {
  Banner,
  Button,
  Card,
  FactGrid,
  TightText,
} from '../../components/index.js';
import { selectSite } from '../../store/sessionSlice.js';
import { runSync, selectSync } from '../../store/syncSlice.js';
import { tw } from '../../theme/index.js';
import { SyncOutcome, SyncProgress } from './SyncProgress.jsx';

/** The buttons ignore the offline flag: a phone may report no internet while the server answers. */
export function SyncCard({ status: { lastDownloadAt, unsent } }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const site = useSelector(selectSite);
  const { running, progress, outcome } = useSelector(selectSync);
  const nextStep = lastDownloadAt && unsent > 0 ? 'up' : 'down';

  const button = (direction, name) => (
    <Button
      kind={direction === nextStep ? 'primary' : 'secondary'}
      icon={`cloud-${name}-outline`}
      label={t(`sync.${name}`)}
      busy={running === direction}
      disabled={!!running && running !== direction}
      onPress={() => dispatch(runSync(direction))}
      style={tw`min-w-32 grow px-2`}
    />
  );

  return (
    // With larger text, the outcome would land out of sight under the buttons.
    <TightText>
      <Card icon="hospital-building" title={site?.name}>
        <FactGrid
          facts={[
            {
              label: t('sync.lastDownload'),
              value: lastDownloadAt
                ? formatInstant(lastDownloadAt, i18n.language)
                : t('sync.never'),
            },
            {
              label: t('sync.waiting'),
              value: t('sync.waitingCount', { count: unsent }),
            },
          ]}
        />
        {!lastDownloadAt && !running && (
          <Banner title={t('sync.firstTitle')} text={t('sync.firstText')} />
        )}
        <View style={tw`flex-row flex-wrap gap-3`}>
          {button('down', 'download')}
          {button('up', 'upload')}
        </View>
        {running && <SyncProgress direction={running} progress={progress} />}
        {outcome && <SyncOutcome entry={outcome} />}
      </Card>
    </TightText>
  );
}
