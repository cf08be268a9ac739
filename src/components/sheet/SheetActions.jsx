import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button } from '../Button';

/** Each action is the props of a Button. `destructiveAction` is optional. */
export function SheetActions({ primaryAction, destructiveAction }) {
  return (
    <View style={styles.row}>
      {destructiveAction && (
        <Button variant="danger" style={styles.destructive} {...destructiveAction} />
      )}
      <Button style={styles.primary} {...primaryAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  destructive: { flexGrow: 1 },
  primary: { flexGrow: 20 },
});
