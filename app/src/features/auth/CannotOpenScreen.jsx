import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { BrandPage } from './BrandPage.jsx';

export function CannotOpenScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { notice } = useSelector(selectSession);
  return (
    <BrandPage title={t(`auth.${notice}`)} text={t(`auth.${notice}Advice`)}>
      <Button
        kind="onBrand"
        label={t('common.retry')}
        onPress={session.start}
      />
    </BrandPage>
  );
}
