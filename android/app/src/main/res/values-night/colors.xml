<resources>
  <color name="accent">#FF6B8F</color>
  <color name="window_background">#0F0F0F</color>
</resources>
