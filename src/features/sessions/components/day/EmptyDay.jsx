import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { MessageView } from '../../../../components/MessageView';

export function EmptyDay({ dayAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      isCompact
      icon={CalendarDays}
      title={t('sessions.emptyDay.title')}
      description={t('sessions.emptyDay.description')}
    >
      <Button
        variant="secondary"
        icon={Plus}
        label={t('sessions.emptyDay.action')}
        onPress={() => navigation.navigate('LogSession', { dayAt })}
      />
    </MessageView>
  );
}
