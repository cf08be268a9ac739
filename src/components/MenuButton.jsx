import { DrawerActions, useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function MenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon={Menu} label={t('common.openMenu')} onPress={openDrawer} />;
}
