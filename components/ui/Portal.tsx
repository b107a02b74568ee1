import { Fragment, useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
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

/** Hides `children` from screen readers while a portal covers them. */
export function PortalHost({ children }: PropsWithChildren) {
  const portals = Object.entries(useStore(portalStore));
  return (
    <>
      <View aria-hidden={portals.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {portals.map(([id, node]) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
