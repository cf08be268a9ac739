import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInsets } from '../hooks/useBottomInsets';

/** Centres `children` above the tab bar, and scrolls when large text makes them taller. */
export function CenteredScrollView({ children }) {
  const { tabBarInset } = useBottomInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
