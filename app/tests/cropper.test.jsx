import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Cropper } from '../src/features/images/Cropper.jsx';
import { inPixels, WHOLE } from '../src/features/images/cropFrame.js';
import { i18n } from '../src/i18n/index.js';

const picture = { uri: 'file:///a.jpg', width: 800, height: 600 };
let kept;

function Cropping() {
  const [frame, setFrame] = useState(WHOLE);
  kept = inPixels(frame, picture);
  return (
    <I18nextProvider i18n={i18n}>
      <Cropper picture={picture} frame={frame} onChange={setFrame} />
    </I18nextProvider>
  );
}

const slider = edge =>
  screen.getByRole('adjustable', { name: i18n.t(`images.cropEdge.${edge}`) });

function swipe(edge, actionName, times) {
  for (let done = 0; done < times; done++) {
    fireEvent(slider(edge), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

test('a screen reader crops from each edge, and hears how much is cut', () => {
  render(<Cropping />);
  swipe('left', 'increment', 2);
  swipe('bottom', 'increment', 5);
  swipe('bottom', 'decrement', 1);
  expect(slider('bottom')).toHaveAccessibilityValue({ now: 20 });
  expect(Object.values(kept).map(Math.round)).toEqual([80, 0, 720, 480]);
});

test('an edge stays in the picture and never passes the one opposite', () => {
  render(<Cropping />);
  swipe('top', 'decrement', 1);
  swipe('right', 'increment', 30);
  expect(Object.values(kept).map(Math.round)).toEqual([0, 0, 120, 600]);
});
