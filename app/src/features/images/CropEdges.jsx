import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme/index.js';
import { WHOLE, withEdgeMoved } from './cropFrame.js';

const STEPS = { increment: 0.05, decrement: -0.05 };
const ACTIONS = Object.keys(STEPS).map(name => ({ name }));

function Edge({ edge, frame, thickness, onChange }) {
  const { t } = useTranslation();
  const inward = WHOLE[edge] === 0 ? 1 : -1;
  const percentCut = Math.round(100 * Math.abs(frame[edge] - WHOLE[edge]));
  const strip = ['left', 'right'].includes(edge)
    ? tw.style('inset-y-0', { width: thickness })
    : tw.style('inset-x-0', { height: thickness });
  return (
    <View
      accessible
      // iOS gives no adjustable trait to role="slider".
      accessibilityRole="adjustable"
      aria-label={t(`images.cropEdge.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentCut}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(withEdgeMoved(frame, edge, inward * STEPS[actionName]))
      }
      style={[tw`absolute ${edge}-0`, strip]}
    />
  );
}

/** A screen reader cannot drag a corner, so it gets an unseen slider along each edge of the picture. */
export const CropEdges = props =>
  Object.keys(WHOLE).map(edge => <Edge key={edge} edge={edge} {...props} />);
