import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import { ColorDot } from '../../../components/ColorDot';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';

/** A row of the Priorities screen that opens Priority Edit. `children` are its trailing buttons. */
export function PriorityListRow({
  priority,
  description,
  spokenDescription = description,
  isFirst,
  isLast,
  style,
  children,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={[styles.row, style]}>
      <Touchable
        aria-label={`${priority.name}, ${spokenDescription}`}
        accessibilityHint={t('priorities.editHint')}
        onPress={() => navigation.navigate('PriorityEdit', { priorityId: priority.id })}
        style={styles.summary}
        {...touchableProps}
      >
        <ColorDot colour={priority.colour} size={14} />
        <View style={styles.texts}>
          <AppText weight="semibold">{priority.name}</AppText>
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        </View>
      </Touchable>
      {children}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
