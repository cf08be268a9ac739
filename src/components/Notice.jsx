import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * `tone` is 'danger', 'warning' or 'accent'. Each of `actions` is `{ label, onPress }`: one is drawn
 * as a link, several as a choice of buttons.
 */
export function Notice({ tone, icon: Icon = CircleAlert, message, actions = [], ref }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  const isChoice = actions.length > 1;
  const choiceStyle = [styles.choice, { backgroundColor: colors.surface }];
  return (
    <View ref={ref} style={[styles.notice, { backgroundColor: colors[`${tone}Muted`] }]}>
      <View style={styles.icon}>
        <Icon size={18} color={colors[tone]} />
      </View>
      <View style={[styles.content, isChoice && styles.choices]}>
        <AppText
          role="alert"
          variant="label"
          weight="regular"
          color={tone}
          style={[styles.message, actions.length > 0 && styles.messageWithActions]}
        >
          {message}
        </AppText>
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            style={[styles.action, isChoice && choiceStyle]}
          >
            <AppText variant="label" color={tone} style={!isChoice && styles.linkLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, borderRadius: RADIUS.control },
  icon: { paddingTop: 13 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  // An action that wraps below the message brings its own top padding.
  messageWithActions: { paddingBottom: 0 },
  action: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  choice: { width: '100%', paddingHorizontal: SPACING.md, borderRadius: RADIUS.inset },
  choices: { rowGap: 6, paddingBottom: 10 },
  linkLabel: { textDecorationLine: 'underline' },
});
