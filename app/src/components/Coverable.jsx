import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { tw } from '../theme/index.js';

const Covered = createContext(false);

/** Whether the lock is in front of this component. */
export const useCovered = () => useContext(Covered);

/** While `covered`, its children keep their state but cannot be seen, heard or reached. */
export function Coverable({ covered, children }) {
  return (
    <Covered.Provider value={covered}>
      <View
        collapsable={false}
        aria-hidden={covered}
        inert={covered}
        pointerEvents={covered ? 'none' : 'auto'}
        style={tw.style('flex-1', covered && 'opacity-0')}
      >
        {children}
      </View>
    </Covered.Provider>
  );
}
