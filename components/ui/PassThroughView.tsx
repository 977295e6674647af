import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** A layout view that is not a touch target itself, although its children are. */
export function PassThroughView({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.container, style]} {...props} />;
}
