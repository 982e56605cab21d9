import { useTranslation } from 'react-i18next';
import { Banner, Card, FactGrid } from '../../components/index.js';
import { freeBytes, imageBytes } from '../../device/files';
import { useLiveQuery } from '../../hooks/index.js';

const MEGABYTE = 1024 * 1024;

function formatBytes(bytes) {
  const megabytes = bytes / MEGABYTE;
  return megabytes < 1024
    ? `${megabytes.toFixed(1)} MB`
    : `${(megabytes / 1024).toFixed(1)} GB`;
}

export function StorageCard() {
  const { t } = useTranslation();
  const { data, error } = useLiveQuery(async phone => {
    const records = await phone.databaseBytes();
    const images = await imageBytes();
    return { records, images, used: records + images, free: await freeBytes() };
  }, []);

  return (
    <Card icon="database" title={t('settings.storage')}>
      {error ? (
        <Banner tone="danger" text={t('settings.storageUnknown')} />
      ) : (
        <FactGrid
          facts={['records', 'images', 'used', 'free'].map(part => ({
            label: t(`settings.bytes.${part}`),
            value: data && formatBytes(data[part]),
          }))}
        />
      )}
    </Card>
  );
}
