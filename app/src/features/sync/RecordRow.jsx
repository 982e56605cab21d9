import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { fullName } from '../../utils/describeRecord.js';

const ICONS = {
  participant: 'account',
  baselineForm: 'clipboard-text-outline',
  visit: 'radar',
  image: 'image-outline',
};

/** Names a person and one of their records, with `note` on a line of its own. */
export function RecordRow({ person, type, note, ...row }) {
  const { t } = useTranslation();
  const record = [person?.programId, t(`fields.type.${type}`)].filter(Boolean);
  return (
    <ListRow
      icon={ICONS[type]}
      label={person ? fullName(person) : t('fields.unknownPerson')}
      detail={`${record.join(' · ')}\n${note}`}
      {...row}
    />
  );
}
