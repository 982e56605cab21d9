import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw, useTheme } from '../theme/index.js';
import { TightText } from './Text.jsx';

/**
 * The frame of a screen under the header. `top` and `footer` stay in view.
 * With `scroll={false}` the child fills it unpadded, as a list needs.
 * The root view makes room for the keyboard.
 */
export function Screen({ top, footer, scroll = true, scrollRef, children }) {
  const { styles } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const aboveHomeBar = { paddingBottom: bottom };
  return (
    <View style={[styles.page, !footer && aboveHomeBar]}>
      <View style={[tw`border-b`, styles.surface, sides]}>
        {top && (
          <View style={[styles.column, tw`px-4 pb-2`]}>
            <TightText>{top}</TightText>
          </View>
        )}
      </View>
      <View style={[tw`flex-1`, sides]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, tw`grow gap-3 p-4`]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, tw`flex-1`]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[tw`border-t`, styles.surface, sides, aboveHomeBar]}>
          <View style={[styles.column, tw`gap-2 px-4 py-3`]}>
            <TightText>{footer}</TightText>
          </View>
        </View>
      )}
    </View>
  );
}
