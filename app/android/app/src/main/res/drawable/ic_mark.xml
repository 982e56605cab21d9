<!-- Written by scripts/drawIcon.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:pathData="M49.36,32.71 A9,9 0 0 0 58.64,32.71 L65.33,43.86 A22,22 0 0 1 42.67,43.86 Z M41.12,46.43 A25,25 0 0 0 66.88,46.43 L72.54,55.86 A36,36 0 0 1 35.46,55.86 Z M33.91,58.43 A39,39 0 0 0 74.09,58.43 L79.75,67.86 A50,50 0 0 1 28.25,67.86 Z" />
</vector>
