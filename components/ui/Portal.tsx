import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const portalStore = createStore<Record<string, ReactNode>>(() => ({}));

/**
 * Renders its children above all screens, with the contexts of the root layout. It replaces
 * `Modal`, because iOS cannot present a picker or share sheet while a modal is being dismissed.
 */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();

  useLayoutEffect(() => {
    portalStore.setState({ [id]: children });
  }, [id, children]);

  useLayoutEffect(
    () => () => portalStore.setState(({ [id]: _removed, ...others }) => others, true),
    [id],
  );

  return null;
}

/** Hides from screen readers whatever the topmost portal covers. */
export function PortalHost({ children }: PropsWithChildren) {
  const portals = Object.entries(useStore(portalStore));
  return (
    <>
      <View aria-hidden={portals.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {portals.map(([id, node], index) => (
        <View
          key={id}
          aria-hidden={index < portals.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
