<resources>
  <!-- Android draws the launch screen from the window's background and the app's icon. -->
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:windowBackground">@color/page</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
  </style>
</resources>
