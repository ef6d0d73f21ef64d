<resources>
  <color name="ground">#140D13</color>
  <color name="accent">#F0A6D0</color>
</resources>
