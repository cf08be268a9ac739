import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

export function PrivacyNote({ children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Lock size={13} color={colors.textMuted} />
      </View>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
