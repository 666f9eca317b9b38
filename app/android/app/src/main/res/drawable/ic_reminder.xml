<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <group android:translateX="-30" android:translateY="-30">
    <path
      android:pathData="M36,37h36M36,48h19M36,59h4M49,64l7,7l16,-19"
      android:strokeColor="#ffffff"
      android:strokeWidth="5.5"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>
