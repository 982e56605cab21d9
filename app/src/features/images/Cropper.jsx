import { useRef, useState } from 'react';
import { Image, PanResponder, View } from 'react-native';
import { tw, useTheme } from '../../theme/index.js';
import { CropEdges } from './CropEdges.jsx';
import { inPixels, withEdgeMoved } from './cropFrame.js';

const HANDLE = 56;
const MARGIN = 20;
const TALLEST = 260;
const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];

function Handle(props) {
  const { colors } = useTheme();
  const { across, down, frame, size } = props;
  const latest = useRef(props);
  latest.current = props;
  const [responder] = useState(() => {
    let start;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        start = latest.current.frame;
      },
      onPanResponderMove(event, { dx, dy }) {
        const { width, height } = latest.current.size;
        latest.current.onChange(
          withEdgeMoved(
            withEdgeMoved(start, across, dx / width),
            down,
            dy / height,
          ),
        );
      },
    });
  });
  const place = {
    left: MARGIN + frame[across] * size.width - HANDLE / 2,
    top: MARGIN + frame[down] * size.height - HANDLE / 2,
    width: HANDLE,
    height: HANDLE,
  };
  return (
    <View
      aria-hidden
      testID={`crop-${down}-${across}`}
      style={[tw`absolute items-center justify-center`, place]}
      {...responder.panHandlers}
    >
      <View
        style={[
          tw`h-8 w-8 rounded-full border-4`,
          { backgroundColor: colors.action, borderColor: colors.onFill },
        ]}
      />
    </View>
  );
}

/** A picture with a frame whose corners can be dragged. What is cut away is dimmed. */
export function Cropper({ picture, frame, onChange }) {
  const { colors } = useTheme();
  const [room, setRoom] = useState(2 * MARGIN);
  const scale = Math.min(
    (room - 2 * MARGIN) / picture.width,
    TALLEST / picture.height,
  );
  const size = { width: picture.width * scale, height: picture.height * scale };
  const { x, y, width, height } = inPixels(frame, size);
  const shade = {
    borderColor: colors.backdrop,
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: Math.max(0, size.width - x - width),
    borderBottomWidth: Math.max(0, size.height - y - height),
  };
  return (
    <View
      style={tw`items-center`}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setRoom(layout.width)
      }
    >
      <View style={{ padding: MARGIN }}>
        <View aria-hidden pointerEvents="none" style={size}>
          <Image
            source={{ uri: picture.uri }}
            resizeMethod="resize"
            style={size}
          />
          <View style={[tw`absolute inset-0`, shade]} />
          <View
            style={[
              tw`absolute border-2`,
              { left: x, top: y, width, height, borderColor: colors.action },
            ]}
          />
        </View>
        <CropEdges frame={frame} onChange={onChange} thickness={MARGIN} />
        {CORNERS.map(([across, down]) => (
          <Handle
            key={across + down}
            {...{ across, down, frame, size, onChange }}
          />
        ))}
      </View>
    </View>
  );
}
