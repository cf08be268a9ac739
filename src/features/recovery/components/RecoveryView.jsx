import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { CenteredScrollView } from '../../../components/CenteredScrollView';
import { MessageView } from '../../../components/MessageView';
import { useTheme } from '../../../context/ThemeContext';
import { useExport } from '../../backup/hooks/useExport';

/** A full-screen failure with the two ways on: retry, or export the data as it is. */
export function RecoveryView({ icon, textKey, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isExporting, startExport } = useExport();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <CenteredScrollView>
        <MessageView
          icon={icon}
          title={t(`recovery.${textKey}.title`)}
          description={t(`recovery.${textKey}.description`)}
        >
          <View style={styles.actions}>
            <Button label={t('recovery.retry')} disabled={isExporting} onPress={onRetry} />
            <Button
              variant="secondary"
              icon={Share}
              label={t('backup.export.title')}
              isBusy={isExporting}
              onPress={startExport}
            />
          </View>
        </MessageView>
      </CenteredScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { alignSelf: 'stretch', gap: 10 },
});
