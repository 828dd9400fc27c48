<resources>
  <color name="splashscreen_background">#ffffff</color>
  <color name="colorPrimary">#0f766e</color>
</resources>