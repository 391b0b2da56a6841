<resources>
  <color name="accent">#D5335E</color>
  <color name="window_background">#FFFFFF</color>
</resources>
