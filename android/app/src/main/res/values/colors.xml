<resources>
  <color name="app_background">#08090C</color>
  <color name="app_accent">#4DA3FF</color>
</resources>
