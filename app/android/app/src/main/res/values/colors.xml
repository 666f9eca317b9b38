<resources>
  <color name="icon">#5636b8</color>
  <color name="accent">#5636b8</color>
  <color name="page">#ffffff</color>
</resources>
