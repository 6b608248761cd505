import { PortalProvider } from '@gorhom/portal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModalCountContext } from '../../hooks/useModalFocus.js';

/** Renders open sheets above `children`. */
export default function SheetHost({ children }) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      <PortalProvider>
        <View
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
