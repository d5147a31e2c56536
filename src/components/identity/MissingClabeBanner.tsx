import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsClabeMissing } from '../../hooks/account/useIdentityForm';
import { Banner } from '../shared';

/** For a store or driver who is owed money, which the operator cannot transfer without a CLABE. */
export function MissingClabeBanner() {
  const { t } = useTranslation('identity');
  const navigation = useNavigation();
  return useIsClabeMissing() ? (
    <Banner
      message={t('clabeNeeded')}
      action={{ label: t('addClabe'), onPress: () => navigation.navigate('Identity') }}
    />
  ) : null;
}
