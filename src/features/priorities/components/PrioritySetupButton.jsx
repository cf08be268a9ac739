import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { selectPriorities } from '../../../store/selectors';

/** The next step when no priority is active: add the first, or open the list to unarchive one. */
export function PrioritySetupButton({ replacesRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasArchivedPriority = useSelector((state) => selectPriorities(state).length > 0);
  const openRoute = replacesRoute ? navigation.replace : navigation.navigate;

  return hasArchivedPriority ? (
    <Button
      icon={ListOrdered}
      label={t('priorities.manage')}
      onPress={() => openRoute('Priorities')}
    />
  ) : (
    <Button icon={Plus} label={t('priorities.add')} onPress={() => openRoute('PriorityEdit')} />
  );
}
