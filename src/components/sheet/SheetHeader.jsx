import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText, COMPACT_FONT_SCALE } from '../AppText';
import { Touchable } from '../Touchable';

export function SheetHeader({ title, dragGesture, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <GestureDetector gesture={dragGesture}>
      <View style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.border }]} />
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="sheetHeading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <Touchable aria-label={t('common.close')} onPress={onClose} style={styles.closeTarget}>
            <View style={[styles.closeCircle, { backgroundColor: colors.surfaceMuted }]}>
              <X size={18} color={colors.text} />
            </View>
          </Touchable>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: SPACING.lg, paddingTop: SPACING.sm, gap: 6 },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADIUS.pill },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  closeTarget: { padding: SPACING.xs },
  closeCircle: { padding: 9, borderRadius: RADIUS.pill },
});
