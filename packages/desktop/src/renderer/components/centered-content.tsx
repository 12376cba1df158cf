import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Centers its children in the window, and scrolls if they are taller than it. */
export function CenteredContent({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 32, paddingBottom: 24 },
});
