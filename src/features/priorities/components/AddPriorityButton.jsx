import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

export function AddPriorityButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Plus}
      label={t('priorities.new')}
      onPress={() => navigation.navigate('PriorityEdit')}
    />
  );
}
