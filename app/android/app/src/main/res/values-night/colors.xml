<resources>
  <color name="accent">#b8a4ff</color>
  <color name="page">#141318</color>
</resources>
