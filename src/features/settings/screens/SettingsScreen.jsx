import Bell from 'lucide-react-native/icons/bell';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { MenuButton } from '../../../components/MenuButton';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { SettingRow } from '../../../components/SettingRow';
import { SPACING } from '../../../constants/theme';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { selectActivePriorities, selectNeglectHour } from '../../../store/selectors';
import { useNotificationPermission } from '../../alarms/hooks/useNotificationPermission';
import { ExportRow } from '../../backup/components/ExportRow';
import { RestoreRow } from '../../backup/components/RestoreRow';
import { WatchStatusRow } from '../../sync/components/WatchStatusRow';
import { AppearancePicker } from '../components/AppearancePicker';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { homeBarInset } = useBottomInsets();
  const { formatHourOfDay } = useDateFormatter();
  const { permission, changePermission } = useNotificationPermission();
  const activeCount = useSelector(selectActivePriorities).length;
  const neglectHour = useSelector(selectNeglectHour);

  return (
    <Screen title={t('settings.title')} leadingButton={<MenuButton />}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: homeBarInset + SPACING.lg }]}
      >
        <SectionLabel>{t('settings.appearance')}</SectionLabel>
        <AppearancePicker />

        <SectionLabel>{t('settings.dayHeading')}</SectionLabel>
        <Card>
          <SettingRow
            hasDivider
            icon={ListOrdered}
            title={t('priorities.title')}
            value={t('settings.activeCount', { activeCount })}
            onPress={() => navigation.navigate('Priorities')}
          />
          <SettingRow
            hasDivider
            icon={Sunset}
            title={t('settings.neglectHour.title')}
            description={t('settings.neglectHour.summary')}
            value={formatHourOfDay(neglectHour)}
            onPress={() => navigation.navigate('NeglectHour')}
          />
          <SettingRow
            icon={Bell}
            title={t('settings.notifications.title')}
            description={t(`settings.notifications.${permission}.description`)}
            value={t(`settings.notifications.${permission}.value`)}
            valueColor={permission === 'denied' ? 'warning' : 'textMuted'}
            onPress={changePermission}
          />
        </Card>

        <SectionLabel>{t('settings.dataHeading')}</SectionLabel>
        <Card style={styles.dataCard}>
          <WatchStatusRow />
          <ExportRow />
          <RestoreRow />
        </Card>
        <PrivacyNote>{t('settings.backupNote')}</PrivacyNote>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  dataCard: { marginBottom: SPACING.md },
});
