import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/** An empty or error state: an `icon` or `illustration`, a message, and the next step as `children`. */
export function MessageView({ icon: Icon, illustration, title, description, isCompact, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {illustration ?? (
        <View
          style={[
            styles.iconCircle,
            { backgroundColor: colors.accentMuted, padding: isCompact ? 12 : 26 },
          ]}
        >
          <Icon size={isCompact ? 22 : 40} color={colors.accent} />
        </View>
      )}
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <AppText
          role="heading"
          variant={isCompact ? 'cardHeading' : 'sheetHeading'}
          style={styles.centered}
        >
          {title}
        </AppText>
        <AppText variant={isCompact ? 'detail' : 'body'} color="textMuted" style={styles.centered}>
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xl, padding: SPACING.xl },
  compactContainer: { gap: SPACING.md, padding: SPACING.md },
  iconCircle: { borderRadius: RADIUS.pill },
  texts: { maxWidth: 310, gap: SPACING.sm },
  compactTexts: { gap: 2 },
  centered: { textAlign: 'center' },
});
