<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:pathData="M36,37h36M36,48h19M36,59h4M49,64l7,7l16,-19"
    android:strokeColor="#ffffff"
    android:strokeWidth="5.5"
    android:strokeLineCap="round"
    android:strokeLineJoin="round" />
</vector>
