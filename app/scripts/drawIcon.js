// Draws the app's icon for the browser, Android and iOS. Run it from app/ after changing the mark.
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const TEAL = '#0f766e';

// An ultrasound beam in three bands, on Android's 108-unit icon grid.
const APEX = { x: 54, y: 25 };
const HALF_ANGLE = (31 * Math.PI) / 180;
const BANDS = [
  [9, 22],
  [25, 36],
  [39, 50],
];

function corner(radius, side) {
  const x = APEX.x + side * radius * Math.sin(HALF_ANGLE);
  const y = APEX.y + radius * Math.cos(HALF_ANGLE);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

const mark = BANDS.map(
  ([near, far]) =>
    `M${corner(near, -1)} A${near},${near} 0 0 0 ${corner(near, 1)} ` +
    `L${corner(far, 1)} A${far},${far} 0 0 1 ${corner(far, -1)} Z`,
).join(' ');

const svg =
  rounding => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72" width="1024" height="1024">
  <rect x="18" y="18" width="72" height="72" rx="${rounding}" fill="${TEAL}"/>
  <path fill="#fff" d="${mark}"/>
</svg>
`;

writeFileSync('assets/icon.svg', svg(16));

writeFileSync(
  'android/app/src/main/res/drawable/ic_mark.xml',
  `<!-- Written by scripts/drawIcon.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:pathData="${mark}" />
</vector>
`,
);

// iOS rounds the corners itself, and refuses an icon with transparency.
await sharp(Buffer.from(svg(0)))
  .removeAlpha()
  .toFile('ios/CcaCapture/Images.xcassets/AppIcon.appiconset/icon.png');

// The sign-in screen shows this one.
await sharp(Buffer.from(svg(16)))
  .resize(288)
  .toFile('assets/mark.png');
